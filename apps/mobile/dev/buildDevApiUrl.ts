const DEV_API_PORT = 3000;

/** `npm run dev` serves the API from the same host as Metro. */
export function buildDevApiUrl(metroHostname: string): string {
  return `http://${metroHostname}:${DEV_API_PORT}`;
}
