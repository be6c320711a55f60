import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../services/Clipboard';

export class ExpoClipboard implements Clipboard {
  readText(): Promise<string> {
    return getStringAsync();
  }

  async writeText(text: string): Promise<void> {
    await setStringAsync(text);
  }
}
