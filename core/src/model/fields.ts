import * as v from 'valibot';
import { LIMITS } from './limits';

// A rule's message is a problem code, which the app translates.

export const idField = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const timeField = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((time) => !Number.isNaN(Date.parse(time))),
  v.transform((time) => new Date(time).toISOString()),
);

export const labelField = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(LIMITS.nameLength, 'name-too-long'),
);

export const nameField = v.pipe(labelField, v.nonEmpty('name-required'));

export const noteField = v.pipe(v.string(), v.maxLength(LIMITS.noteLength, 'note-too-long'));

export const countField = v.pipe(
  v.number('count-out-of-range'),
  v.integer('count-out-of-range'),
  v.minValue(1, 'count-out-of-range'),
  v.maxValue(LIMITS.pointCount, 'count-out-of-range'),
);

export const decimalField = v.pipe(
  v.string('not-a-number'),
  v.regex(/^-?\d{1,15}(\.\d{1,15})?$/, 'not-a-number'),
);

export const colourField = v.pipe(
  v.string(),
  v.regex(/^#[0-9a-f]{6}$/i, 'not-a-colour'),
  v.toUpperCase(),
);

export const emailField = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, 'not-an-email'),
  v.rfcEmail('not-an-email'),
);

export const newPasswordField = v.pipe(
  v.string(),
  v.minLength(LIMITS.minPasswordLength, 'password-too-short'),
  v.maxLength(LIMITS.nameLength, 'password-too-long'),
);
