import cors from '@fastify/cors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Lets the browser preview, which is served from another loopback port, call the API. */
export async function enablePreviewCors(server: FastifyInstance): Promise<void> {
  await server.register(cors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After'],
  });
}

/** A phone and the preview reach a development server through different addresses. */
export function getRequestOrigin({ protocol, host }: FastifyRequest): string {
  return `${protocol}://${host}`;
}
