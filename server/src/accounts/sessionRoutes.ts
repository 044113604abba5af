import { passwordChangeSchema, signInSchema, type Session } from '@repair-record/core';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { digest } from '../digest';
import { allow, bearerToken } from '../http/access';
import { ApiError, parseRequest } from '../http/apiError';
import { setPassword } from './members';
import { memberOfPassword, openSession, refuseDisabled } from './sessions';

export function sessionRoutes(api: FastifyInstance, { db }: AppContext): void {
  api.post('/session', allow('public'), async ({ body, headers, ip }): Promise<Session> => {
    const member = await memberOfPassword(db, parseRequest(signInSchema, body), ip);
    if (!member) {
      throw new ApiError(401, 'wrong-password', 'The e-mail address or password is wrong.');
    }
    refuseDisabled(member);
    // Only a browser sends Origin.
    return { token: await openSession(db, member.id, headers.origin ? 'web' : 'tablet'), member };
  });

  api.get('/session', allow('signed-in'), async ({ member }) => ({ member }));

  // Whoever holds a token may end it, a disabled member too.
  api.delete('/session', allow('public'), async (request) => {
    await db
      .deleteFrom('sessions')
      .where('tokenHash', '=', digest(bearerToken(request)))
      .execute();
    return {};
  });

  api.post('/account/password', async (request) => {
    const { member, body, ip } = request;
    const { currentPassword: password, newPassword } = parseRequest(passwordChangeSchema, body);
    if (!(await memberOfPassword(db, { email: member.email, password }, ip))) {
      throw new ApiError(400, 'wrong-password', 'The current password is wrong.');
    }
    await setPassword(db, member.id, newPassword, digest(bearerToken(request)));
    return {};
  });
}
