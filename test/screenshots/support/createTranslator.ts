import { generateMessageId } from '@lingui/message-utils/generateMessageId';
import type { Locale } from '@property-visit-notes/domain';

import { getI18n } from '../../../apps/mobile/src/i18n/getI18n';

export type Translator = ReturnType<typeof createTranslator>;

/** Returns a function that translates a catalog's `msgid`, as in `t('Edit {name}', { name })`. */
export function createTranslator(locale: Locale) {
  return (message: string, values?: Record<string, unknown>, context?: string) =>
    getI18n(locale)._({ id: generateMessageId(message, context), message, values });
}
