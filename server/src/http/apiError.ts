import type { ApiErrorBody, ApiErrorCode } from '@repair-record/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { logError } from '../log';

/** Throw it from a route to answer `{code, message}` with that status. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Also the answer for what belongs to another company. */
export const notFound = (): ApiError => new ApiError(404, 'not-found', 'It does not exist.');

/** The field and the rule that it broke. */
export const describeIssue = (issue: v.BaseIssue<unknown>): string =>
  [v.getDotPath(issue), issue.message.slice(0, 200)].filter(Boolean).join(': ');

export function parseRequest<S extends v.GenericSchema>(
  schema: S,
  input: unknown,
): v.InferOutput<S> {
  const parsed = v.safeParse(schema, input, { abortEarly: true });
  if (!parsed.success) throw new ApiError(400, 'bad-request', describeIssue(parsed.issues[0]));
  return parsed.output;
}

// As the file system, SQLite and PostgreSQL each report it.
const DISK_FULL = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

export const isDiskFull = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && DISK_FULL.includes(String(error.code));

function asApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError(413, 'too-large', 'The request is too large.');
  if (statusCode < 500) return new ApiError(statusCode, 'bad-request', message);
  if (error.code?.startsWith('SQLITE_BUSY')) {
    return new ApiError(503, 'busy', 'The server is busy. Try again shortly.');
  }
  // The route's pattern, since a real URL can hold a verification token.
  logError(`${request.method} ${request.routeOptions.url}`, error);
  return isDiskFull(error)
    ? new ApiError(507, 'storage-full', "The server's disk is full.")
    : new ApiError(500, 'server-error', 'The server had a problem.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message } = asApiError(error, request);
  // Hanging up on a client that is still sending would reach it as a network fault, not a 413.
  if (status === 413) reply.removeHeader('connection');
  reply.status(status).send({ code, message } satisfies ApiErrorBody);
}
