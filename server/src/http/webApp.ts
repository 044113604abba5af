import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../config';
import { notFound } from './apiError';

export const hasWebApp = ({ webDir }: Config): boolean => existsSync(join(webDir, 'index.html'));

// The API, and files such as the script of an earlier build, must not get the page instead.
const NOT_A_SCREEN = /^\/api(\/|\?|$)|^[^?]*\.\w+(\?|$)/;

/** Serves the built app, and its page at the URL of each of its screens. */
export async function serveWebApp(app: FastifyInstance, config: Config): Promise<void> {
  const built = hasWebApp(config);
  if (built) await app.register(fastifyStatic, { root: config.webDir });
  app.setNotFoundHandler((request, reply) => {
    if (!built || request.method !== 'GET' || NOT_A_SCREEN.test(request.url)) throw notFound();
    return reply.sendFile('index.html');
  });
}
