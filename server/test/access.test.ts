import { ENTITIES } from '@repair-record/core';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addMember, invite, verificationLink } from '../../e2e/support/accounts';
import { blankImage, connect } from '../../e2e/support/api';
import { numberedPdf } from '../../e2e/support/pdfs';
import { ADMIN } from '../../e2e/support/server';
import { awaitJob, startExport } from '../../e2e/support/workbook';
import { buildApp } from '../src/app';
import { change, fileForm, newPlot, newSite, pullAll, pushOne, send } from './support/http';
import { testServer } from './support/server';

let server, callers, ours, theirs, image, pdf;

const idOf = async (api) => (await api.call('GET', '/session')).member.id;

/** One row of each entity, and one file of each kind. */
async function furnish(api) {
  const { property, drawing, line: repairType } = await newSite(api);
  const linked = { repairTypeId: repairType.id };
  return {
    repairType,
    property,
    drawing,
    plot: await api.save('plot', newPlot(drawing, repairType)),
    settlementItem: await api.save('settlementItem', {
      propertyId: property.id,
      item: 'Seal',
      ...linked,
    }),
    assignmentFeedback: await api.save('assignmentFeedback', { normalisedText: 'seal', ...linked }),
    ...(await api.upload('/pdfs', pdf)),
    job: await awaitJob(api, await startExport(api, property, [drawing])),
  };
}

beforeAll(async () => {
  server = await testServer();
  const admin = server.api;
  const join = async (account) => ({ ...account, ...(await connect(server.url, account)) });
  callers = {
    anonymous: null,
    // These two are administrators, so that nothing but their state refuses them.
    unverified: await join(await invite(admin, { email: 'new@example.com', role: 'admin' })),
    disabled: await join(
      await addMember(server, admin, { email: 'left@example.com', role: 'admin' }),
    ),
    ordinary: await join(await addMember(server, admin, { email: 'member@example.com' })),
    outsider: await server.addCompany(),
    admin,
  };
  await admin.call('PATCH', `/members/${await idOf(callers.disabled)}`, { disabled: true });

  image = await blankImage(1000, 700);
  pdf = await numberedPdf(1);
  [ours, theirs] = [await furnish(admin), await furnish(callers.outsider)];
  const { member } = await admin.call('POST', '/members', {
    email: 'target@example.com',
    role: 'member',
  });
  ours.member = member;
});
afterAll(() => server.remove());

const OK = 'ok';
const PUBLIC = {
  anonymous: OK,
  unverified: OK,
  disabled: OK,
  ordinary: OK,
  outsider: OK,
  admin: OK,
};
const SIGNED_IN = { ...PUBLIC, anonymous: '401 signed-out', disabled: '403 account-disabled' };
const MEMBERS = { ...SIGNED_IN, unverified: '403 email-unverified' };
const ADMINS = { ...MEMBERS, ordinary: '403 admin-only' };
const OUR_MEMBERS = { ...MEMBERS, outsider: '404 not-found' };
const OUR_ADMINS = { ...ADMINS, outsider: '404 not-found' };
// The request gets past the guard to the password check, and so changes nothing.
const WRONG = '400 wrong-password';

const pdfPage = () => `/pdfs/${ours.pdfRef}/pages/1`;
const ourMember = () => `/members/${ours.member.id}`;

// The route, what each caller gets, and the request's path and body where it needs them.
const ROUTES = [
  ['GET /health', PUBLIC],
  ['POST /session', PUBLIC, () => ({ body: ADMIN })],
  ['GET /session', SIGNED_IN],
  [
    'GET /verify',
    PUBLIC,
    () => ({ path: verificationLink(server, 'member@example.com').split('/api')[1] }),
  ],
  ['POST /account/verification', SIGNED_IN],
  [
    'POST /account/password',
    { ...MEMBERS, ordinary: WRONG, outsider: WRONG, admin: WRONG },
    () => ({ body: { currentPassword: 'wrong', newPassword: 'a new password' } }),
  ],
  ['GET /members', ADMINS],
  [
    'POST /members',
    ADMINS,
    () => ({ body: { email: `${randomUUID()}@example.com`, role: 'admin' } }),
  ],
  ['PATCH /members/:id', OUR_ADMINS, () => ({ path: ourMember(), body: { role: 'admin' } })],
  ['POST /members/:id/password', OUR_ADMINS, () => ({ path: `${ourMember()}/password` })],
  ['POST /members/:id/verification', OUR_ADMINS, () => ({ path: `${ourMember()}/verification` })],
  ['DELETE /members/:id', OUR_ADMINS, () => ({ path: ourMember() })],
  ['POST /sync/push', MEMBERS, () => ({ body: { changes: [] } })],
  ['GET /sync/pull', MEMBERS],
  ['GET /deleted', MEMBERS],
  [
    'POST /deleted/:id/restore',
    OUR_MEMBERS,
    () => ({ path: `/deleted/${ours.drawing.id}/restore` }),
  ],
  [
    'GET /repair-types/:id/totals',
    OUR_MEMBERS,
    () => ({ path: `/repair-types/${ours.repairType.id}/totals?from=m&to=m` }),
  ],
  ['POST /images', MEMBERS, () => ({ body: fileForm(image) })],
  [
    'PUT /images/:ref',
    OUR_MEMBERS,
    () => ({
      path: `/images/${ours.drawing.imageRef}?widthPx=1&heightPx=1`,
      body: fileForm(image),
    }),
  ],
  ['GET /files/:ref', OUR_MEMBERS, () => ({ path: `/files/${ours.drawing.imageRef}` })],
  ['GET /files/:ref', OUR_MEMBERS, () => ({ path: `/files/${ours.job.fileRef}` })],
  ['POST /pdfs', MEMBERS, () => ({ body: fileForm(pdf) })],
  ['POST /pdfs/:ref/pages/:page', OUR_MEMBERS, () => ({ path: pdfPage() })],
  ['GET /pdfs/:ref/pages/:page/thumbnail', OUR_MEMBERS, () => ({ path: `${pdfPage()}/thumbnail` })],
  [
    'POST /exports',
    OUR_MEMBERS,
    () => ({ body: { propertyId: ours.property.id, drawingIds: [], sheets: ['totals'] } }),
  ],
  ['GET /exports/:id', OUR_MEMBERS, () => ({ path: `/exports/${ours.job.id}` })],
];
// Tried last, since it signs every caller out.
const SIGN_OUT = ['DELETE /session', PUBLIC];

async function tryRoute(route, expected, describeRequest) {
  const [method, pattern] = route.split(' ');
  const outcomes = {};
  for (const [name, caller] of Object.entries(callers)) {
    const { path = pattern, body } = describeRequest?.() ?? {};
    const reply = await send(server, caller, method, path, body);
    outcomes[name] = reply.status < 400 ? OK : `${reply.status} ${reply.body.code}`;
  }
  expect(outcomes).toEqual(expected);
}

test('the table names every route that the server has', async () => {
  const registered = new Set();
  const app = buildApp(server.context).addHook('onRoute', ({ method, url }) => {
    if (url.startsWith('/api/') && method !== 'HEAD') registered.add(`${method} ${url.slice(4)}`);
  });
  await app.ready();
  await app.close();
  expect(registered).toEqual(new Set([...ROUTES, SIGN_OUT].map(([route]) => route)));
});

test.for(ROUTES)('%s', (row) => tryRoute(...row));

describe.each(ENTITIES)('a %s', (entity) => {
  test('is changed only by its own company, and a type only by an administrator', async () => {
    const outcomes = {};
    for (const [name, caller] of Object.entries(callers)) {
      const changes = [change(entity, { ...ours[entity], updatedAt: new Date().toISOString() })];
      const { status, body } = await send(server, caller, 'POST', '/sync/push', { changes });
      const [result] = body.results ?? [];
      outcomes[name] = result ? (result.reason ?? OK) : `${status} ${body.code}`;
    }
    const ordinary = entity === 'repairType' ? 'admin-only' : OK;
    expect(outcomes).toEqual({ ...MEMBERS, ordinary, outsider: 'not-found' });
  });

  test("cannot be overwritten, deleted or read back through another company's row", async () => {
    const before = await pullAll(callers.admin);
    for (const fields of [{}, { deleted: true }]) {
      for (const resent of [false, true]) {
        const payload = { ...theirs[entity], ...fields, id: ours[entity].id };
        const result = await pushOne(callers.outsider, entity, payload, { resent });
        expect([result.status, result.row]).toEqual(['rejected', undefined]);
      }
    }
    expect(await pullAll(callers.admin)).toEqual(before);
  });
});

test.each([
  ['drawing', 'propertyId'],
  ['drawing', 'imageRef'],
  ['plot', 'drawingId'],
  ['plot', 'repairTypeId'],
  ['settlementItem', 'propertyId'],
  ['settlementItem', 'repairTypeId'],
  ['assignmentFeedback', 'repairTypeId'],
])("a %s cannot take another company's %s", async (entity, field) => {
  for (const id of [theirs[entity].id, randomUUID()]) {
    const payload = { ...theirs[entity], id, [field]: ours[entity][field] };
    expect((await pushOne(callers.outsider, entity, payload)).reason).toBe('not-found');
  }
});

test("an export cannot include another company's drawing", async () => {
  const request = {
    propertyId: theirs.property.id,
    drawingIds: [ours.drawing.id],
    sheets: ['drawings'],
  };
  expect((await send(server, callers.outsider, 'POST', '/exports', request)).status).toBe(404);
});

test("a pull and the member list hold the caller's company only, whatever the cursor", async () => {
  const { epoch } = await pullAll(callers.admin);
  const { changes } = await pullAll(callers.outsider, `${epoch}.0`);
  const { members } = await callers.outsider.call('GET', '/members');
  const owners = [...changes.map(({ payload }) => payload), ...members].map((row) => row.companyId);
  expect(new Set(owners)).toEqual(new Set([theirs.property.companyId]));
});

test("a scope, a summary and the deleted list hold the caller's company only", async () => {
  const { outsider, admin } = callers;
  const { companyId } = ours.property;
  await admin.save('property', { id: (await admin.addProperty()).id, deleted: true });
  // A property whose id is another company's must not stand for that company's rows.
  await outsider.save('property', { id: companyId, name: 'Same id' });
  for (const scope of [ours.property.id, companyId]) {
    expect((await outsider.call('GET', `/sync/pull?scope=${scope}`)).changes).toEqual([]);
  }
  const { summaries, authors } = await outsider.call('GET', '/sync/pull?scope=company');
  expect(summaries.map(({ id }) => id)).toEqual([theirs.property.id]);
  const { members } = await outsider.call('GET', '/members');
  expect(authors).toEqual(Object.fromEntries(members.map(({ id, email }) => [id, email])));
  const before = await pullAll(admin);
  await outsider.save('property', { id: companyId, deleted: true });
  expect(await pullAll(admin)).toEqual(before);
  expect((await outsider.call('GET', '/deleted')).deleted).toMatchObject([{ name: 'Same id' }]);
});

test("deleting a property takes its exports, and no other company's", async () => {
  await callers.outsider.save('property', { id: theirs.property.id, deleted: true });
  const fetchExport = (caller, { job }) => send(server, caller, 'GET', `/files/${job.fileRef}`);
  expect((await fetchExport(callers.outsider, theirs)).status).toBe(404);
  expect((await fetchExport(callers.admin, ours)).status).toBe(200);
});

test(SIGN_OUT[0], () => tryRoute(...SIGN_OUT));
