import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import {
  computeChecklistProgress,
  MAX_STARS,
  type Visit,
  type VisitTextField,
} from '@property-visit-notes/domain';
import { chunk, range } from 'es-toolkit';
import Mustache from 'mustache';

import { CHECKLIST_ITEM_LABELS } from '../i18n/checklistLabels';
import { getStarCountLabel, VISIT_TEXT_LABELS } from '../i18n/labels';
import type { SearchStore } from '../stores/SearchStore';
import { COLORS_BY_SCHEME, getScoreColorName } from '../theme/colors';
import { ENERGY_CLASS_COLORS } from '../theme/palettes';
import { describeVisitFacts, type VisitFact } from './describeVisitFacts';
import { getExportedName } from './getExportedName';
import type { ReportPhotos } from './loadReportPhotos';
import { REPORT_PARTIALS, REPORT_TEMPLATE } from './reportTemplate';
import { describeScoreCoverage } from './describeScoreCoverage';

const MEMBERS_PER_TABLE = 4;
const PHOTOS_PER_ROW = 2;
/** Longer pros and cons are stacked, since a column half a page wide could span several pages. */
const MAX_SIDE_BY_SIDE_LENGTH = 600;

function buildLabels(missingCount: number, i18n: I18n): Record<string, string | false> {
  return {
    report: i18n._(msg`Visit report`),
    scores: i18n._(msg`Scores`),
    scoreScale: i18n._(msg`Out of 100, from each person’s own priorities and ratings.`),
    costs: i18n._(msg`Costs`),
    details: i18n._(msg`Details`),
    listing: i18n._(msg`Open the listing`),
    ratings: i18n._(msg`Ratings by criterion`),
    problems: i18n._(msg`Problems found`),
    photos: i18n._(msg`Photos`),
    missingPhotos:
      missingCount > 0 &&
      i18n._(
        msg`${plural(missingCount, { one: '# photo was not available for this report.', other: '# photos were not available for this report.' })}`,
      ),
  };
}

function buildFactView(fact: VisitFact): object {
  return { ...fact, energyColors: fact.energyClass && ENERGY_CLASS_COLORS[fact.energyClass] };
}

function buildScoreViews(search: SearchStore, visit: Visit, i18n: I18n): object[] {
  return search.everyoneProfile.memberProfiles
    .map((profile) => ({ userId: profile.id, visitScore: profile.getVisitScore(visit.id) }))
    .filter(({ visitScore }) => visitScore.score !== null)
    .map(({ userId, visitScore }) => ({
      name: getExportedName(search, userId, i18n),
      score: visitScore.score,
      color: COLORS_BY_SCHEME.light[getScoreColorName(visitScore.score)],
      coverage: describeScoreCoverage(visitScore, i18n),
    }));
}

/** Has one column for each member who rated the visit. */
function buildRatingTables(search: SearchStore, visit: Visit, i18n: I18n): object[] {
  const getStars = (userId: string, criterionId: string): number | null =>
    search.ratings.getRatings(userId, visit.id)[criterionId] ?? null;
  const buildCell = (stars: number | null): object => ({
    starsLabel: i18n._(getStarCountLabel(stars)),
    stars: stars === null ? [] : range(MAX_STARS).map((index) => ({ isFilled: index < stars })),
  });
  const raterIds = search.members.active
    .map(({ userId }) => userId)
    .filter((userId) => search.criteria.all.some(({ id }) => getStars(userId, id) !== null));

  return chunk(raterIds, MEMBERS_PER_TABLE).map((userIds) => ({
    memberNames: userIds.map((userId) => getExportedName(search, userId, i18n)),
    rows: search.criteria.all.map(({ id, name }) => ({
      name,
      cells: userIds.map((userId) => buildCell(getStars(userId, id))),
    })),
  }));
}

/** Returns the visit's report as a self-contained page, laid out for A4. */
export function buildReportHtml(
  search: SearchStore,
  visit: Visit,
  { images, missingCount }: ReportPhotos,
  i18n: I18n,
): string {
  const { layout, costs, details } = describeVisitFacts(visit, search.record, i18n);
  const [cover, ...galleryImages] = images;
  const buildTextViews = (fields: VisitTextField[]): object[] =>
    fields
      .filter((field) => visit[field] !== '')
      .map((field) => ({ field, label: i18n._(VISIT_TEXT_LABELS[field]), text: visit[field] }));

  const view = {
    locale: i18n.locale,
    labels: buildLabels(missingCount, i18n),
    addressLabel: visit.addressLabel,
    listingUrl: visit.listingUrl,
    price: costs[0],
    cover,
    layout,
    costs,
    details: details.map(buildFactView),
    scores: buildScoreViews(search, visit, i18n),
    prosAndCons: buildTextViews(['pros', 'cons']),
    isSideBySide: visit.pros.length + visit.cons.length <= MAX_SIDE_BY_SIDE_LENGTH,
    ratingTables: buildRatingTables(search, visit, i18n),
    problems: computeChecklistProgress(visit).failedItemIds.map((itemId) =>
      i18n._(CHECKLIST_ITEM_LABELS[itemId].failed),
    ),
    notes: buildTextViews(['notes']),
    photoRows: chunk(galleryImages, PHOTOS_PER_ROW).map((rowImages) => ({ rowImages })),
  };
  return Mustache.render(REPORT_TEMPLATE, view, REPORT_PARTIALS);
}
