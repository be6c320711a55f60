import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

export function getMustHaveLabel(minimumStars: number | null): MessageDescriptor {
  if (minimumStars === null) return msg`No minimum`;
  return msg`${plural(minimumStars, { one: 'At least # star', other: 'At least # stars' })}`;
}
