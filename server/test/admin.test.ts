import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { addMember } from '../../e2e/support/accounts';
import { connect } from '../../e2e/support/api';
import { change, newPlot, newSite, pullAll, pushAll, refusal, send } from './support/http';
import { admin, removeFolder, temporaryFolder, testServer } from './support/server';

async function start(settings) {
  const server = await testServer(settings);
  onTestFinished(() => server.remove());
  return server;
}

async function backUp(server) {
  const parent = temporaryFolder();
  onTestFinished(() => removeFolder(parent));
  const folder = join(parent, 'backup');
  expect(await admin(server, 'backup', folder)).toMatchObject({ stderr: '', exitCode: 0 });
  return folder;
}

const printedPassword = ({ stdout }) => stdout.match(/Password: (\S+)/)[1];
const failure = (text) => ({ exitCode: 1, stderr: expect.stringContaining(text) });

test('create-company and reset-password work while the server runs', async () => {
  const server = await start();
  const email = 'boss@yamada.example';
  const created = await admin(server, 'create-company', '山田 建設', email, '--language', 'ja');
  const boss = await connect(server.url, { email, password: printedPassword(created) });
  expect(Object.keys(await boss.typesByName())).toContain('タイル割れ');
  expect(await admin(server, 'create-company', 'Again', email)).toMatchObject(
    failure('already has'),
  );

  const reset = await admin(server, 'reset-password', email.toUpperCase());
  expect((await send(server, boss, 'GET', '/session')).status).toBe(401);
  await connect(server.url, { email, password: printedPassword(reset) });
});

test('a mistaken command changes nothing and says why', async () => {
  const server = await start();
  expect(
    await Promise.all([
      admin(server, 'create-company', 'No address'),
      admin(server, 'reset-password', 'nobody@example.com'),
      admin(server, 'backup', server.dataDir),
      admin(server, 'restore', join(server.dataDir, 'files')),
    ]),
  ).toMatchObject(['Usage:', 'has no account', 'is not empty', 'holds no backup'].map(failure));
});

test('a restore under a running server puts back the work, and takes what devices resend', async () => {
  const server = await start();
  const { api } = server;
  const { property, drawing, line } = await newSite(api);
  await api.push(
    'plot',
    Array.from({ length: 1200 }, () => newPlot(drawing, line)),
  );
  const leaver = await connect(
    server.url,
    await addMember(server, api, { email: 'leaver@example.com' }),
  );
  const imagePath = server.context.files.pathOf(drawing.imageRef);
  const image = readFileSync(imagePath);
  const before = await pullAll(api);
  const folder = await backUp(server);

  const newcomer = await connect(
    server.url,
    await addMember(server, api, { email: 'new@example.com' }),
  );
  const newDrawing = await newcomer.addDrawing(property);
  const plotted = change('plot', newPlot(newDrawing, line));
  await pushAll(newcomer, [plotted]);
  await api.save('drawing', { id: drawing.id, deleted: true });
  await api.call('POST', `/members/${(await leaver.call('GET', '/session')).member.id}/password`);
  const newCompany = await server.addCompany();
  await newCompany.addProperty();
  const { cursor, epoch } = await pullAll(api);

  expect(await admin(server, 'restore', folder)).toMatchObject({ stderr: '', exitCode: 0 });
  const after = await pullAll(api, cursor);
  expect(after.epoch).not.toBe(epoch);
  expect(after.changes).toEqual(before.changes);
  expect(readFileSync(imagePath)).toEqual(image);
  expect((await send(server, leaver, 'GET', '/session')).status).toBe(401);
  expect(await newCompany.rows('property')).toHaveLength(1);

  const unaware = await send(server, newcomer, 'POST', '/sync/push', { epoch, changes: [plotted] });
  expect(unaware).toMatchObject(refusal(409, 'new-epoch'));
  await pushAll(newcomer, [change('drawing', newDrawing, { resent: true }), plotted]);
  expect((await pullAll(api, after.cursor)).changes).toMatchObject([
    { payload: { id: newDrawing.id } },
    { payload: plotted.payload },
  ]);
});

test('a backup moves to a new server, where devices are still signed in', async () => {
  const old = await start({ DATABASE_URL: '' });
  const { drawing, area } = await newSite(old.api);
  await old.api.save('plot', newPlot(drawing, area));
  const folder = await backUp(old);

  const used = await start();
  await used.api.addProperty();
  expect(await admin(used, 'restore', folder)).toMatchObject(failure('another company'));
  expect(await used.api.rows('property')).toHaveLength(1);

  const fresh = await start();
  expect(await admin(fresh, 'restore', folder)).toMatchObject({ stderr: '', exitCode: 0 });
  const { body } = await send(fresh, old.api, 'GET', '/sync/pull');
  expect(body.changes).toEqual((await pullAll(old.api)).changes);
  expect((await send(fresh, old.api, 'GET', `/files/${drawing.imageRef}`)).status).toBe(200);
});

test('a backup names a file that the server has lost', async () => {
  const server = await start();
  const { imageRef } = (await newSite(server.api)).drawing;
  rmSync(server.context.files.pathOf(imageRef));
  expect(await admin(server, 'backup')).toMatchObject(failure(imageRef));
});
