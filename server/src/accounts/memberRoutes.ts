import {
  idField,
  invitationSchema,
  memberUpdateSchema,
  type Invitation,
  type MailOutcome,
  type Member,
  type MemberList,
} from '@repair-record/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { AppContext } from '../context';
import { digest } from '../digest';
import { allow, bearerToken } from '../http/access';
import { parseRequest } from '../http/apiError';
import { publicUrl } from '../http/publicUrl';
import {
  addMember,
  getMember,
  removeInvitation,
  selectMembers,
  setPassword,
  toMember,
  updateMember,
} from './members';
import { hashPassword, newPassword } from './secrets';
import { mailVerificationLink } from './verification';

const paramsSchema = v.object({ id: idField });

export function memberRoutes(api: FastifyInstance, context: AppContext): void {
  const { db, config } = context;
  const mailLink = (member: Member) =>
    mailVerificationLink(context, member, publicUrl(api, config));
  const namedMember = ({ member, params }: FastifyRequest) =>
    getMember(db, member.companyId, parseRequest(paramsSchema, params).id);

  api.get('/members', allow('admin'), async ({ member }): Promise<MemberList> => {
    const rows = await selectMembers(db)
      .where('companyId', '=', member.companyId)
      .orderBy('email')
      .execute();
    return { members: rows.map(toMember), mailDelivery: config.smtpUrl ? 'smtp' : 'folder' };
  });

  api.post('/members', allow('admin'), async (request): Promise<Invitation> => {
    const password = newPassword();
    const member = await addMember(db, {
      ...parseRequest(invitationSchema, request.body),
      companyId: request.member.companyId,
      passwordHash: await hashPassword(password),
      verified: false,
    });
    // The account exists either way, so its password must reach the administrator.
    const mailSent = await mailLink(member).catch(() => false);
    return { member, password, mailSent };
  });

  api.patch('/members/:id', allow('admin'), async (request) => {
    const change = parseRequest(memberUpdateSchema, request.body);
    return { member: await updateMember(db, await namedMember(request), change) };
  });

  api.delete('/members/:id', allow('admin'), async (request) => {
    await removeInvitation(db, await namedMember(request));
    return {};
  });

  api.post('/members/:id/password', allow('admin'), async (request) => {
    const password = newPassword();
    const { id } = await namedMember(request);
    await setPassword(db, id, password, digest(bearerToken(request)));
    return { password };
  });

  api.post('/members/:id/verification', allow('admin'), async (request): Promise<MailOutcome> => ({
    mailSent: await mailLink(await namedMember(request)),
  }));
}
