import type { Member } from '@repair-record/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { memberOfToken, refuseDisabled } from '../accounts/sessions';
import type { AppContext } from '../context';
import { ApiError } from './apiError';

/** `signed-in` admits a member who is not verified yet. A route that names none is `member`. */
type Access = 'public' | 'signed-in' | 'member' | 'admin';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** The caller. Absent on public routes. */
    member: Member;
  }
}

export const allow = (access: Access) => ({ config: { access } });

export const bearerToken = (request: FastifyRequest): string =>
  request.headers.authorization?.replace(/^Bearer +/i, '') ?? '';

/** Checks the caller before a request's body is read. */
export function guardRoutes(api: FastifyInstance, { db }: AppContext): void {
  api.decorateRequest('member');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access = 'member' } = request.routeOptions.config;
    if (access === 'public') return;
    const member = await memberOfToken(db, bearerToken(request));
    if (!member) throw new ApiError(401, 'signed-out', 'Sign in again.');
    refuseDisabled(member);
    if (access !== 'signed-in' && !member.emailVerified) {
      throw new ApiError(403, 'email-unverified', 'Verify your e-mail address first.');
    }
    if (access === 'admin' && member.role !== 'admin') {
      throw new ApiError(403, 'admin-only', 'Only an administrator can do this.');
    }
    request.member = member;
  });
}
