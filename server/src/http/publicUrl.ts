import type { FastifyInstance } from 'fastify';
import { isIPv6, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { Config } from '../config';

const networkAddress = (): string =>
  Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address ??
  '127.0.0.1';

/** Where people reach the server. Never a request's Host header, which the sender chooses. */
export function publicUrl(app: FastifyInstance, config: Config): string {
  if (config.publicUrl) return config.publicUrl;
  const host = ['0.0.0.0', '::'].includes(config.host) ? networkAddress() : config.host;
  const { port } = app.server.address() as AddressInfo;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}
