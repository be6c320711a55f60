import type { Clipboard } from '../../../src/services/Clipboard';

export const browserClipboard: Clipboard = {
  readText: () => navigator.clipboard.readText().catch(() => ''),
  writeText: (text) => navigator.clipboard.writeText(text),
};
