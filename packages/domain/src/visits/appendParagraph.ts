/** Separates the two by a blank line, unless one of them is blank. */
export function appendParagraph(text: string, paragraph: string): string {
  return `${text.trim()}\n\n${paragraph.trim()}`.trim();
}
