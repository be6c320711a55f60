import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Visit } from '@property-visit-notes/domain';
import { compact } from 'es-toolkit';

import { VISIT_TEXT_LABELS } from '../i18n/labels';
import type { MemberProfile } from '../stores/ScoreProfile';
import type { SearchStore } from '../stores/SearchStore';
import { describeVisitFacts, type VisitFact } from './describeVisitFacts';
import { getExportedName } from './getExportedName';
import { describeScoreCoverage } from './describeScoreCoverage';

function describeScore(
  search: SearchStore,
  visit: Visit,
  profile: MemberProfile,
  i18n: I18n,
): VisitFact {
  const visitScore = profile.getVisitScore(visit.id);
  const memberName = getExportedName(search, profile.id, i18n);
  const isUnnamedUser =
    profile === search.ownProfile && !search.members.byUserId.get(profile.id)?.displayName;
  return {
    label: i18n._(isUnnamedUser ? msg`My score` : msg`${memberName}’s score`),
    value: visitScore.score === null ? '–' : `${visitScore.score}/100`,
    caption: describeScoreCoverage(visitScore, i18n),
  };
}

/** Returns the plain text summary of a visit, with the score of `profile`. */
export function buildVisitText(
  search: SearchStore,
  visit: Visit,
  profile: MemberProfile,
  i18n: I18n,
): string {
  const { layout, costs, details } = describeVisitFacts(visit, search.record, i18n);
  const texts = (['pros', 'cons'] as const)
    .filter((field) => visit[field] !== '')
    .map((field) => ({ label: i18n._(VISIT_TEXT_LABELS[field]), value: visit[field] }));

  function formatFact({ label, value, caption }: VisitFact): string {
    const line = i18n._(msg`${label}: ${value}`);
    return caption ? `${line} (${caption})` : line;
  }

  return compact([
    `${visit.addressLabel}\n${formatFact(describeScore(search, visit, profile, i18n))}`,
    [...layout, ...details].map(formatFact).join('\n'),
    costs.map(formatFact).join('\n'),
    ...texts.map(formatFact),
    visit.listingUrl,
  ]).join('\n\n');
}
