import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

export function getPhotoCountLabel(photoCount: number): MessageDescriptor {
  return msg`${plural(photoCount, { one: '# photo', other: '# photos' })}`;
}
