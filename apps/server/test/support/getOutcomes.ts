/** Returns, sorted, `ok` for each request that succeeded and the error code of each other. */
export async function getOutcomes(requests: Promise<unknown>[]): Promise<string[]> {
  const results = await Promise.allSettled(requests);
  return results
    .map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.code))
    .sort();
}
