import { LIMITS } from '@repair-record/core';
import { i18n } from '@/locales';
import { problems } from '@/locales/problems';
import { ApiError } from './api/ApiError';

type ProblemCode = keyof typeof problems.en;

const isKnown = (code: unknown): code is ProblemCode =>
  typeof code === 'string' && Object.hasOwn(problems.en, code);

/** A problem code from a schema, the server or a service, in the member's language. */
export const describeProblem = (code: unknown): string =>
  i18n.t(`problems.${isKnown(code) ? code : 'unexpected'}`, { replace: LIMITS });

/** Errors that a member can act on carry a problem `code`. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError && error.outage) return describeProblem(error.outage);
  return describeProblem(error instanceof Error && 'code' in error ? error.code : undefined);
}
