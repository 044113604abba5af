import {
  framingQuerySchema,
  LIMITS,
  WHOLE_PICTURE,
  type StoredPage,
  type StoredPdf,
} from '@repair-record/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { AppContext } from '../../context';
import { parseRequest } from '../../http/apiError';
import { uploadedBytes } from '../../http/upload';
import type { PageLook } from './drawPage';
import { PdfReader } from './PdfReader';

const DRAWING = { longEdgePx: LIMITS.pdfEdgePx, oversampling: 8, format: 'png' } as const;
const PREVIEW = { ...WHOLE_PICTURE, oversampling: 1, format: 'jpeg' } as const;
const PREVIEW_EDGES_PX = { small: 480, large: 1600 };

const previewSchema = v.object({ size: v.optional(v.picklist(['small', 'large']), 'small') });

const pageSchema = v.object({
  ref: v.string(),
  page: v.pipe(v.string(), v.digits(), v.toNumber(), v.minValue(1), v.maxValue(LIMITS.pdfPages)),
});

export function pdfRoutes(api: FastifyInstance, { files }: AppContext): void {
  const reader = new PdfReader();
  api.addHook('onClose', () => reader.close());

  async function drawPage({ member, params }: FastifyRequest, look: PageLook) {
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

  api.post('/pdfs/:ref/pages/:page', async (request): Promise<StoredPage> => {
    const framing = parseRequest(framingQuerySchema, request.query);
    const { bytes, paper, ...size } = await drawPage(request, { ...DRAWING, ...framing });
    const { ref } = await files.save(
      { companyId: request.member.companyId, kind: 'image', contentType: 'image/png', ...size },
      bytes,
    );
    return { imageRef: ref, ...size, paper };
  });

  api.get('/pdfs/:ref/pages/:page/thumbnail', async (request, reply) => {
    const longEdgePx = PREVIEW_EDGES_PX[parseRequest(previewSchema, request.query).size];
    const { bytes } = await drawPage(request, { ...PREVIEW, longEdgePx });
    return reply.type('image/jpeg').send(bytes);
  });
}
