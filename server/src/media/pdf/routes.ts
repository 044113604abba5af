import { LIMITS, type StoredImage, type StoredPdf } from '@repair-record/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { AppContext } from '../../context';
import { parseRequest } from '../../http/apiError';
import { uploadedBytes } from '../../http/upload';
import { PdfReader } from './PdfReader';
import type { PageRequest } from './worker';

const DRAWING = { longEdgePx: LIMITS.pdfEdgePx, format: 'png' } as const;
const THUMBNAIL = { longEdgePx: 480, format: 'jpeg' } as const;

const pageSchema = v.object({
  ref: v.string(),
  page: v.pipe(v.string(), v.digits(), v.toNumber(), v.minValue(1), v.maxValue(LIMITS.pdfPages)),
});

export function pdfRoutes(api: FastifyInstance, { files }: AppContext): void {
  const reader = new PdfReader();
  api.addHook('onClose', () => reader.close());

  async function drawPage({ member, params }: FastifyRequest, look: Omit<PageRequest, 'number'>) {
    const { ref, page } = parseRequest(pageSchema, params);
    const { path } = await files.get(member.companyId, ref, ['pdf']);
    return reader.drawPage(path, { number: page, ...look });
  }

  api.post('/pdfs', async (request): Promise<StoredPdf> => {
    const { ref, path } = await files.save(
      { companyId: request.member.companyId, kind: 'pdf', contentType: 'application/pdf' },
      uploadedBytes(request, LIMITS.pdfBytes, 'pdf-too-large'),
    );
    try {
      return { pdfRef: ref, pageCount: await reader.countPages(path) };
    } catch (error) {
      await files.remove(ref);
      throw error;
    }
  });

  api.post('/pdfs/:ref/pages/:page', async (request): Promise<StoredImage> => {
    const { bytes, ...size } = await drawPage(request, DRAWING);
    const { ref } = await files.save(
      { companyId: request.member.companyId, kind: 'image', contentType: 'image/png', ...size },
      bytes,
    );
    return { imageRef: ref, ...size };
  });

  api.get('/pdfs/:ref/pages/:page/thumbnail', async (request, reply) => {
    const { bytes } = await drawPage(request, THUMBNAIL);
    return reply.type('image/jpeg').send(bytes);
  });
}
