import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { SearchGoal } from '@property-visit-notes/domain';

type GoalLabels = Record<
  'suggestedTitle' | 'budget' | 'targetArea' | 'explanation',
  MessageDescriptor
>;

export const LABELS_BY_GOAL: Record<SearchGoal, GoalLabels> = {
  buy: {
    suggestedTitle: msg`My next home`,
    budget: msg`Budget`,
    targetArea: msg`Target area`,
    explanation: msg`You will see which homes are over budget or too small.`,
  },
  rent: {
    suggestedTitle: msg`My next rental`,
    budget: msg`Maximum rent`,
    targetArea: msg`Target area`,
    explanation: msg`You will see which homes are too small, or over budget with charges.`,
  },
  sell: {
    suggestedTitle: msg`Selling my home`,
    budget: msg`My asking price`,
    targetArea: msg`My area`,
    explanation: msg`With your area, comparable homes suggest a price range for yours.`,
  },
};
