import type { ApiErrorCode } from '@repair-record/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './apiError';

const FORM_OVERHEAD_BYTES = 64 * 1024;

/** The bytes of the request's multipart `file`. Reading them throws if it is over the limit. */
export async function* uploadedBytes(
  request: FastifyRequest,
  maxBytes: number,
  tooLargeCode: ApiErrorCode,
): AsyncGenerator<Buffer> {
  const tooLarge = new ApiError(413, tooLargeCode, `The file is over ${maxBytes / 2 ** 20} MB.`);
  const unreadable = new ApiError(400, 'bad-request', 'Send one whole multipart `file`.');
  if (Number(request.headers['content-length']) > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge;

  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  const part = await request.file({ limits }).catch(() => undefined);
  if (!part) throw unreadable;
  try {
    yield* part.file;
  } catch {
    throw part.file.truncated ? tooLarge : unreadable;
  }
  if (part.file.truncated) throw tooLarge;
}
