import { framingQuerySchema, idField, LIMITS } from '@repair-record/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { AppContext } from '../context';
import { notFound, parseRequest } from '../http/apiError';
import { uploadedBytes } from '../http/upload';
import { storeImage } from './images';

const pixelsField = v.pipe(
  v.string(),
  v.digits(),
  v.transform(Number),
  v.minValue(1),
  v.maxValue(LIMITS.imagePixels),
);
const sizeSchema = v.object({ widthPx: pixelsField, heightPx: pixelsField });

const uploadedImage = (request: FastifyRequest) =>
  uploadedBytes(request, LIMITS.imageBytes, 'image-too-large');

/** RFC 8187 leaves fewer characters bare than a URL does. */
const headerText = (text: string): string =>
  encodeURIComponent(Buffer.from(text).toString()).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );

export function mediaRoutes(api: FastifyInstance, context: AppContext): void {
  const { db, files } = context;

  api.post('/images', async (request) => {
    const framing = parseRequest(framingQuerySchema, request.query);
    return storeImage(context, request.member.companyId, uploadedImage(request), { framing });
  });

  // After a restore, a device puts back an image that the backup lacked.
  api.put<{ Params: { ref: string } }>('/images/:ref', async (request) => {
    const { companyId } = request.member;
    const ref = parseRequest(idField, request.params.ref);
    const size = parseRequest(sizeSchema, request.query);
    const held = await db.selectFrom('files').select('ref').where('ref', '=', ref).execute();
    if (held.length === 0) {
      return storeImage(context, companyId, uploadedImage(request), { restored: { ref, ...size } });
    }
    const { widthPx, heightPx } = await files.get(companyId, ref, ['image']);
    return { imageRef: ref, widthPx, heightPx };
  });

  api.get<{ Params: { ref: string } }>('/files/:ref', async ({ member, params }, reply) => {
    const file = await files.get(member.companyId, params.ref, ['image', 'export']);
    const handle = await files.open(file.ref);
    if (!handle) throw notFound();
    reply.type(file.contentType).header('content-length', (await handle.stat()).size);
    if (file.name) {
      reply.header('content-disposition', `attachment; filename*=UTF-8''${headerText(file.name)}`);
    }
    return reply.send(handle.createReadStream());
  });
}
