import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import {
  type Criterion,
  isCriterionNameTaken,
  LOCALES,
  type SearchGoal,
} from '@property-visit-notes/domain';

import { getI18n } from '../../i18n/getI18n';

const NAMES = {
  brightness: msg({ message: 'Brightness', context: 'criterion' }),
  shops: msg({ message: 'Shops', context: 'criterion' }),
  valueForMoney: msg({ message: 'Value for money', context: 'criterion' }),
  quiet: msg({ message: 'Quiet', context: 'criterion' }),
  outdoorSpace: msg({ message: 'Outdoor space', context: 'criterion' }),
  commute: msg({ message: 'Commute', context: 'criterion' }),
  condition: msg({ message: 'Condition', context: 'criterion' }),
  layout: msg({ message: 'Layout', context: 'criterion' }),
  neighbourhood: msg({ message: 'Neighbourhood', context: 'criterion' }),
  schools: msg({ message: 'Schools', context: 'criterion' }),
  parking: msg({ message: 'Parking', context: 'criterion' }),
  resale: msg({ message: 'Resale potential', context: 'criterion' }),
  storage: msg({ message: 'Storage', context: 'criterion' }),
  insulation: msg({ message: 'Insulation', context: 'criterion' }),
  fittedKitchen: msg({ message: 'Fitted kitchen', context: 'criterion' }),
  transport: msg({ message: 'Public transport', context: 'criterion' }),
  view: msg({ message: 'View', context: 'criterion' }),
  charm: msg({ message: 'Charm', context: 'criterion' }),
};

/** The criteria that a new search starts with. */
export const INITIAL_CRITERION_NAMES = [NAMES.brightness, NAMES.shops, NAMES.valueForMoney];

const COMMON_NAMES = [NAMES.quiet, NAMES.outdoorSpace, NAMES.condition, NAMES.neighbourhood];

const NAMES_BY_GOAL: Record<SearchGoal, MessageDescriptor[]> = {
  buy: [NAMES.commute, NAMES.layout, NAMES.schools, NAMES.parking, NAMES.resale],
  rent: [NAMES.commute, NAMES.transport, NAMES.storage, NAMES.fittedKitchen, NAMES.insulation],
  sell: [NAMES.layout, NAMES.view, NAMES.parking, NAMES.insulation, NAMES.charm],
};

/** Returns the names suggested for `goal`, except those that `criteria` has in any language. */
export function listCriterionSuggestions(
  goal: SearchGoal,
  criteria: readonly Criterion[],
): MessageDescriptor[] {
  return [...COMMON_NAMES, ...NAMES_BY_GOAL[goal], ...INITIAL_CRITERION_NAMES].filter(
    (name) => !LOCALES.some((locale) => isCriterionNameTaken(getI18n(locale)._(name), criteria)),
  );
}
