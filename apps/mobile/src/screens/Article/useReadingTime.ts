import { useLingui } from '@lingui/react/macro';
import type { Article } from '@property-visit-notes/domain';

import { estimateReadingMinutes } from './markdown';

export function useReadingTime({ bodyMarkdown }: Article): string {
  const { t } = useLingui();
  const minuteCount = estimateReadingMinutes(bodyMarkdown);
  return t`${minuteCount} min read`;
}
