import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { SearchGoal } from '@property-visit-notes/domain';

export function getVisitCountLabel(goal: SearchGoal, visitCount: number): MessageDescriptor {
  if (visitCount === 0) return goal === 'sell' ? msg`No comparable homes yet` : msg`No visits yet`;
  return goal === 'sell'
    ? msg`${plural(visitCount, { one: '# comparable home', other: '# comparable homes' })}`
    : msg`${plural(visitCount, { one: '# visit', other: '# visits' })}`;
}
