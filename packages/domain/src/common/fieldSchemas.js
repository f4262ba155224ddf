// Forms and the server validate with the same schemas. Each message is an error reason, which the app translates
// through the `errors` sections of its locale files.
import { z } from 'zod';
import { INSTRUMENTS } from './instruments.js';
import { MAX_NAME_LENGTH } from './limits.js';

export const ROLES = ['teacher', 'student', 'parent'];

/** Returns a schema for required one-line text. Line breaks and runs of spaces become one space. */
export function createLineSchema({ maxLength, requiredReason, tooLongReason }) {
  return z
    .string(requiredReason)
    .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .min(1, requiredReason)
    .max(maxLength, tooLongReason);
}

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

export const nameSchema = createLineSchema({
  maxLength: MAX_NAME_LENGTH,
  requiredReason: 'name-required',
  tooLongReason: 'name-too-long',
});

export const emailSchema = z
  .string('email-invalid')
  .trim()
  .toLowerCase()
  .pipe(z.email('email-invalid').max(254, 'email-invalid'));

export const calendarDateSchema = z.iso.date('date-required');

export const instrumentSchema = z.enum(INSTRUMENTS, 'instrument-required');
