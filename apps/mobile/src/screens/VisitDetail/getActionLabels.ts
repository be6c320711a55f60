import { msg } from '@lingui/core/macro';
import type { SearchGoal } from '@property-visit-notes/domain';

const VISIT_LABELS = {
  rate: msg`Rate this visit`,
  edit: msg`Edit visit`,
  share: msg`Share this visit`,
  delete: msg`Delete visit`,
  confirmDeletion: msg`Delete this visit?`,
};

const COMPARABLE_HOME_LABELS = {
  rate: msg`Rate this home`,
  edit: msg`Edit comparable home`,
  share: msg`Share this comparable home`,
  delete: msg`Delete comparable home`,
  confirmDeletion: msg`Delete this comparable home?`,
};

export function getActionLabels(goal: SearchGoal): typeof VISIT_LABELS {
  return goal === 'sell' ? COMPARABLE_HOME_LABELS : VISIT_LABELS;
}
