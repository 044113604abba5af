import type { FastifyInstance } from 'fastify';

const GRACE_MS = 8000;

/** Closing waits for the requests in hand, but not for connections that a browser keeps open. */
export function drainOnClose(app: FastifyInstance): void {
  let inHand = 0;
  app.server.on('request', (_request, response) => {
    inHand++;
    // A streamed file alone takes as many listeners as Node allows without a warning.
    response.setMaxListeners(response.getMaxListeners() + 1);
    response.once('close', () => inHand--);
  });
  app.addHook('preClose', async () => {
    const deadline = performance.now() + GRACE_MS;
    const watch = setInterval(() => {
      if (inHand === 0 || performance.now() > deadline) app.server.closeAllConnections();
    }, 20).unref();
    app.server.once('close', () => clearInterval(watch));
  });
}
