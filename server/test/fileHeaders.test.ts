import { expect, onTestFinished, test } from 'vitest';
import { blankImage } from '../../e2e/support/api';
import { testServer } from './support/server';

test("a tablet learns a file's type and size, or its absence, before it downloads", async () => {
  const server = await testServer();
  onTestFinished(() => server.remove());
  const { imageRef } = await server.api.upload('/images', await blankImage(900, 700));
  const ask = (method, ref) =>
    fetch(`${server.url}/api/files/${ref}`, {
      method,
      headers: { authorization: `Bearer ${server.api.token}` },
    });

  const { headers } = await ask('HEAD', imageRef);
  const { byteLength } = await (await ask('GET', imageRef)).arrayBuffer();
  expect(headers.get('content-type')).toMatch(/^image\//);
  expect(Number(headers.get('content-length'))).toBe(byteLength);
  expect((await ask('HEAD', 'missing')).status).toBe(404);
});
