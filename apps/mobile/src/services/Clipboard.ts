export interface Clipboard {
  /** Resolves with an empty string when the clipboard has no text or pasting is denied. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}
