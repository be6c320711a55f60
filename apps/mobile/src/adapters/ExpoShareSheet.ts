import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../services/ShareSheet';

const A4_SIZE_PT = { width: 595, height: 842 };
/** Only iOS reads these; Android takes its margins from the document's `@page` rule. */
const PAGE_MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };

export class ExpoShareSheet implements ShareSheet {
  // expo-sharing accepts only files.
  async shareText(text: string): Promise<void> {
    await Share.share({ message: text });
  }

  async shareCsv(fileName: string, contents: string): Promise<void> {
    const file = new File(Paths.cache, fileName);
    await file.write(contents);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  }

  async sharePdf(fileName: string, html: string): Promise<void> {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, margins: PAGE_MARGINS_PT });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  }
}
