import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type {
  ListingType,
  SearchGoal,
  VisitStatus,
  VisitTextField,
} from '@property-visit-notes/domain';
import { invariant } from 'es-toolkit';

export const GOAL_LABELS: Record<SearchGoal, MessageDescriptor> = {
  buy: msg({ message: 'Buy', context: 'search goal' }),
  rent: msg({ message: 'Rent', context: 'search goal' }),
  sell: msg({ message: 'Sell', context: 'search goal' }),
};

export const LISTING_TYPE_LABELS: Record<ListingType, MessageDescriptor> = {
  sale: msg`For sale`,
  rent: msg`For rent`,
};

export const VISIT_STATUS_LABELS: Record<VisitStatus, MessageDescriptor> = {
  active: msg`Considering`,
  shortlisted: msg`Shortlisted`,
  offered: msg`Offer made`,
  rejected: msg`Ruled out`,
  unavailable: msg`No longer available`,
};

export const VISIT_TEXT_LABELS: Record<VisitTextField, MessageDescriptor> = {
  pros: msg`Pros`,
  cons: msg`Cons`,
  notes: msg`Notes`,
};

export function getVisitCountLabel(goal: SearchGoal, visitCount: number): MessageDescriptor {
  if (visitCount === 0) return goal === 'sell' ? msg`No comparable homes yet` : msg`No visits yet`;
  return goal === 'sell'
    ? msg`${plural(visitCount, { one: '# comparable home', other: '# comparable homes' })}`
    : msg`${plural(visitCount, { one: '# visit', other: '# visits' })}`;
}

export function getAddVisitLabel(goal: SearchGoal): MessageDescriptor {
  return goal === 'sell' ? msg`Add a comparable home` : msg`Add visit`;
}

const WEIGHT_LABELS = [
  msg`Ignored`,
  msg`Minor`,
  msg`Nice to have`,
  msg`Important`,
  msg`Very important`,
  msg`Top priority`,
];
const STARS_LABELS = [msg`Not at all`, msg`Poor`, msg`Weak`, msg`Fair`, msg`Good`, msg`Ideal`];
const UNRATED_LABEL = msg`Not rated`;

export function getWeightLabel(weight: number): MessageDescriptor {
  const label = WEIGHT_LABELS[weight];
  invariant(label, `weight must be an integer from 0 to 5, received ${weight}`);
  return label;
}

/** Returns the word for a rating, such as "Fair". */
export function getStarsLabel(stars: number | null): MessageDescriptor {
  const label = stars === null ? UNRATED_LABEL : STARS_LABELS[stars];
  invariant(label, `stars must be null or an integer from 0 to 5, received ${stars}`);
  return label;
}

/** Returns a rating as a count, such as "3 stars". */
export function getStarCountLabel(stars: number | null): MessageDescriptor {
  if (stars === null) return UNRATED_LABEL;
  return msg`${plural(stars, { one: '# star', other: '# stars' })}`;
}
