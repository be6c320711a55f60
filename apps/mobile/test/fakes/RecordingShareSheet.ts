import type { ShareSheet } from '../../src/services/ShareSheet';

export class RecordingShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedCsvFiles: { fileName: string; contents: string }[] = [];
  readonly sharedPdfFiles: { fileName: string; html: string }[] = [];
  isFailing = false;

  shareText(text: string) {
    return this.recordItem(this.sharedTexts, text);
  }

  shareCsv(fileName: string, contents: string) {
    return this.recordItem(this.sharedCsvFiles, { fileName, contents });
  }

  sharePdf(fileName: string, html: string) {
    return this.recordItem(this.sharedPdfFiles, { fileName, html });
  }

  private async recordItem<Item>(items: Item[], item: Item) {
    if (this.isFailing) throw new Error('RecordingShareSheet.isFailing is true');
    items.push(item);
  }
}
