/** Each method resolves when the user shares or cancels, and rejects on a failure. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Writes `contents` to a UTF-8 file and shares it. */
  shareCsv(fileName: string, contents: string): Promise<void>;
  /** Prints `html` to an A4 PDF file and shares it. */
  sharePdf(fileName: string, html: string): Promise<void>;
}
