import type { ShareSheet } from '../../../src/services/ShareSheet';

function downloadFile(fileName: string, contents: string, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: `${mimeType};charset=utf-8` }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function printHtml(html: string): void {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

/** Text and CSV files are downloaded; a PDF goes through the browser's print dialog. */
export const browserShareSheet: ShareSheet = {
  shareText: async (text) => downloadFile('shared.txt', text, 'text/plain'),
  shareCsv: async (fileName, contents) => downloadFile(fileName, contents, 'text/csv'),
  sharePdf: async (_fileName, html) => printHtml(html),
};
