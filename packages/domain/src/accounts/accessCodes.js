import { z } from 'zod';

export const ACCESS_CODE_LENGTH = 8;

/** Digits and capitals, without 0, O, 1, I and L, and without B, S, U and Z, which resemble 8, 5, V and 2. */
export const ACCESS_CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY';

export const CHILD_CODE_LIFETIME_MINUTES = 15;

/** Ignores letter case, spaces, hyphens, and the invisible characters that copying from an email can add. */
export const accessCodeSchema = z
  .string('code-invalid')
  .overwrite((text) => text.replace(/[\s\p{Pd}\p{Cf}]/gu, '').toUpperCase())
  .length(ACCESS_CODE_LENGTH, 'code-invalid');

export const codeEntrySchema = z.object({ code: accessCodeSchema });

/** Returns "ACDE-2345" for "ACDE2345". */
export function formatAccessCode(code) {
  return `${code.slice(0, ACCESS_CODE_LENGTH / 2)}-${code.slice(ACCESS_CODE_LENGTH / 2)}`;
}

/** Returns the code in a deep link such as `etudio://invite/ACDE2345`, or null for any other URL. */
export function parseInviteLink(url) {
  return url.match(/\/invite\/([\w-]+)/)?.[1] ?? null;
}
