import { VERIFIED_QUERY, type Language, type MailOutcome } from '@repair-record/core';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { allow } from '../http/access';
import { publicUrl } from '../http/publicUrl';
import { hasWebApp } from '../http/webApp';
import { mailVerificationLink, verifyByLink } from './verification';
import { VERIFICATION_TEXT } from './verificationText';

const APP_LINK = 'repairrecord://verify-email';
const WEB_LINK = '/verify-email';

interface Page {
  language: Language;
  outcome: 'verified' | 'expired';
  opensApp: boolean;
  offersWeb: boolean;
}

/** Holds fixed text only. It stays in view where the device has no app to open. */
function renderPage({ language, outcome, opensApp, offersWeb }: Page): string {
  const text = VERIFICATION_TEXT[language];
  return `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width">
${opensApp ? `<meta http-equiv="refresh" content="0; url=${APP_LINK}">` : ''}
<title>Building Repair Record</title>
<style>
  body { font: 16px/1.5 Roboto, system-ui, sans-serif; color: #242424; max-width: 400px; margin: 15vh auto; padding: 16px }
  h1 { font-size: 20px }
  a { display: block; margin-top: 12px; padding: 14px; border-radius: 12px; background: #134686; color: #fff; text-align: center; text-decoration: none }
</style>
<h1>${text[outcome]}</h1>
<a href="${APP_LINK}">${text.openApp}</a>
${offersWeb ? `<a href="${WEB_LINK}">${text.openWeb}</a>` : ''}
</html>`;
}

export function verificationRoutes(api: FastifyInstance, context: AppContext): void {
  const { db, config } = context;

  api.post(
    '/account/verification',
    allow('signed-in'),
    async ({ member }): Promise<MailOutcome> => ({
      mailSent: await mailVerificationLink(context, member, publicUrl(api, config)),
    }),
  );

  const latestSession = (memberId: string) =>
    db
      .selectFrom('sessions')
      .select('client')
      .where('memberId', '=', memberId)
      .orderBy('createdAt', 'desc')
      .limit(1)
      .executeTakeFirst();

  // Returns to where the member last signed in. An iPad's user agent passes for a Mac's.
  api.get<{ Querystring: { token?: unknown } }>(
    '/verify',
    allow('public'),
    async (request, reply) => {
      const member = await verifyByLink(db, String(request.query.token));
      const session = member && (await latestSession(member.id));
      const offersWeb = hasWebApp(config);
      if (session?.client === 'web' && offersWeb) return reply.redirect(WEB_LINK + VERIFIED_QUERY);
      const browserLanguage = request.headers['accept-language']?.startsWith('ja') ? 'ja' : 'en';
      const page = renderPage({
        language: member?.companyLanguage ?? browserLanguage,
        outcome: member ? 'verified' : 'expired',
        opensApp: session?.client === 'tablet',
        offersWeb,
      });
      return reply
        .status(member ? 200 : 410)
        .type('text/html; charset=utf-8')
        .send(page);
    },
  );
}
