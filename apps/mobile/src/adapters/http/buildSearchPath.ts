/** Returns `/searches/<searchId>/<segments…>`, with each part URL-encoded. */
export function buildSearchPath(searchId: string, ...segments: string[]): string {
  return `/searches/${[searchId, ...segments].map(encodeURIComponent).join('/')}`;
}
