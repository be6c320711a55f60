/** Uses `Math.random` because Hermes has no `crypto` global. */
export function createFakeId(prefix: string): string {
  return `${prefix}-${Math.random().toString(36).slice(2)}`;
}
