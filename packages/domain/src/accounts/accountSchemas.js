import { z } from 'zod';
import { emailSchema, nameSchema } from '../common/fieldSchemas.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const emailEntrySchema = z.object({ email: emailSchema });

export const nameEntrySchema = z.object({ name: nameSchema });

export const passwordEntrySchema = z.object({ password: z.string().min(1, 'password-required') });

export const signInSchema = emailEntrySchema.extend(passwordEntrySchema.shape);

export const newAccountSchema = nameEntrySchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH, 'password-too-short').max(MAX_PASSWORD_LENGTH, 'password-too-long'),
});

export const timeZoneSchema = z.string().regex(/^[\w+:/-]{1,64}$/);

/** The form value of `childId` for a child who has no profile yet. It is not a valid id. */
export const NEW_CHILD = '(new)';

function createConsentSchema(role) {
  return role === 'parent' ? z.literal(true, 'consent-required') : z.boolean();
}

/** Returns the schema of the form that accepts an invite for `role` and creates an account. */
export function createNewAccountFormSchema(role) {
  return newAccountSchema.extend({ hasConsent: createConsentSchema(role) });
}

/** Returns the schema of the form that accepts an invite for `role` with the signed-in account. */
export function createOwnAccountFormSchema(role) {
  return z.object({
    childId: z.string('child-required').transform((childId) => (childId === NEW_CHILD ? null : childId)),
    hasConsent: createConsentSchema(role),
  });
}
