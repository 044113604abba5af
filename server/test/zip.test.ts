import { expect, test } from 'vitest';
import { exportBytes } from '../../e2e/support/workbook';
import { testServer } from './support/server';

/** Each entry's flags and method, as the central directory and as its local header give them. */
function headersOf(zip) {
  const end = zip.length - 22;
  let at = zip.readUInt32LE(end + 16);
  return Array.from({ length: zip.readUInt16LE(end + 10) }, () => {
    const headers = {
      central: zip.readUInt32LE(at + 8),
      local: zip.readUInt32LE(zip.readUInt32LE(at + 42) + 6),
    };
    at += 46 + zip.readUInt16LE(at + 28) + zip.readUInt16LE(at + 30) + zip.readUInt16LE(at + 32);
    return headers;
  });
}

test("an export's local headers agree with its directory", async () => {
  const server = await testServer();
  try {
    const property = await server.api.addProperty();
    const drawing = await server.api.addDrawing(property);
    const headers = headersOf(Buffer.from(await exportBytes(server.api, property, [drawing])));
    expect(headers.length).toBeGreaterThan(8);
    expect(headers.map(({ local }) => local)).toEqual(headers.map(({ central }) => central));
  } finally {
    await server.remove();
  }
});
