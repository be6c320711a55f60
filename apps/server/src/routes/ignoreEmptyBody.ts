import type { FastifyRequest } from 'fastify';

/** Many HTTP clients send `Content-Type` on every request, and Fastify then requires a body. */
export async function ignoreEmptyBody({ headers }: FastifyRequest): Promise<void> {
  const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  if (!hasBody) delete headers['content-type'];
}
