import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';
import { memberRoutes } from './accounts/memberRoutes';
import { sessionRoutes } from './accounts/sessionRoutes';
import { verificationRoutes } from './accounts/verificationRoutes';
import type { AppContext } from './context';
import { exportRoutes } from './export/routes';
import { allow, guardRoutes } from './http/access';
import { sendError } from './http/apiError';
import { drainOnClose } from './http/drain';
import { serveWebApp } from './http/webApp';
import { pdfRoutes } from './media/pdf/routes';
import { mediaRoutes } from './media/routes';
import { syncRoutes } from './sync/routes';
import { MINUTE } from './time';

/** Adds its routes under /api. Each admits verified members only, unless it says `allow(…)`. */
type RouteModule = (api: FastifyInstance, context: AppContext) => void | Promise<void>;

const ROUTE_MODULES: RouteModule[] = [
  sessionRoutes,
  verificationRoutes,
  memberRoutes,
  syncRoutes,
  mediaRoutes,
  pdfRoutes,
  exportRoutes,
];

export function buildApp(context: AppContext): FastifyInstance {
  const app = Fastify({
    // A reverse proxy on this machine or its private network says who the client is.
    trustProxy: 'loopback, uniquelocal',
    connectionTimeout: 5 * MINUTE,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  drainOnClose(app);
  app.addHook('onRequest', async ({ headers }) => {
    // Many clients name a type on every POST, also on one that has no body.
    if (headers['content-length'] === '0') delete headers['content-type'];
  });
  app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Plain HTTP must work on an office network.
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', 'blob:'],
        // The API's address and Sentry's are settings of the app's build.
        connectSrc: ['*', 'data:', 'blob:'],
      },
    },
  });
  // Any origin may call: a request carries a bearer token, never a cookie.
  app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  // Requests stay uncompressed, so that a body's limit is also the limit of its cost.
  app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  app.register(multipart);
  app.register(
    async (api) => {
      guardRoutes(api, context);
      api.get('/health', allow('public'), async () => {
        await context.db.selectFrom('companies').select('id').limit(1).execute();
        return { status: 'ok' };
      });
      for (const addRoutes of ROUTE_MODULES) await addRoutes(api, context);
    },
    { prefix: '/api' },
  );
  app.register((root) => serveWebApp(root, context.config));
  return app;
}
