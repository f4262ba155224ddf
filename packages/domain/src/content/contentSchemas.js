import { z } from 'zod';
import { createLineSchema, idSchema, instrumentSchema } from '../common/fieldSchemas.js';
import { MAX_TITLE_LENGTH, MAX_UPLOAD_BYTES } from '../common/limits.js';

export const CONTENT_LEVELS = [1, 2, 3, 4, 5, 6, 7, 8];
export const MIN_CONTENT_BPM = 20;
export const MAX_CONTENT_BPM = 300;

/** A teacher's content has a UUID, so that it can never take the id of a catalog piece that is imported later. */
export const newContentIdSchema = z.uuid();

export const contentDetailsSchema = z.object({
  title: createLineSchema({
    maxLength: MAX_TITLE_LENGTH,
    requiredReason: 'title-required',
    tooLongReason: 'title-too-long',
  }),
  instrument: instrumentSchema,
  level: z.literal(CONTENT_LEVELS).nullable().default(null),
});

const newContentBaseSchema = contentDetailsSchema.extend({ contentId: newContentIdSchema, referenceMediaId: idSchema });

export const newContentSchema = z.discriminatedUnion('source', [
  newContentBaseSchema.extend({ source: z.literal('upload'), scorePdfMediaId: idSchema, feedbackEnabled: z.boolean() }),
  newContentBaseSchema.extend({ source: z.literal('audioOnly') }),
]);

function createFileSchema(kind) {
  return z
    .looseObject({ sizeBytes: z.number() }, `${kind}-required`)
    .refine((file) => file.sizeBytes > 0, 'file-empty')
    .refine((file) => file.sizeBytes <= MAX_UPLOAD_BYTES[kind], 'file-too-large');
}

export const uploadFormSchema = contentDetailsSchema.extend({
  pdf: createFileSchema('pdf'),
  audio: createFileSchema('audio'),
  feedbackEnabled: z.boolean(),
});

const bpmSchema = z.int('bpm-invalid').min(MIN_CONTENT_BPM, 'bpm-invalid').max(MAX_CONTENT_BPM, 'bpm-invalid');

/** `bpm` is typed as text, and parsed to an integer, or to null when it is empty. */
export const contentEditFormSchema = contentDetailsSchema.extend({
  bpm: z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(bpmSchema.nullable()),
});
