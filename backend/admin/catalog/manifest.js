import {
  CONTENT_LEVELS,
  createLineSchema,
  INSTRUMENTS,
  MAX_CONTENT_BPM,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_CONTENT_BPM,
} from '@etudio/domain';
import { z } from 'zod';
import { parseJsonFile, readCatalogFile, withFileName } from './catalogFiles.js';

export const FILE_FIELDS = ['score', 'notation', 'pdf', 'audio'];
const FILE_COMBINATIONS = ['score', 'score,pdf', 'pdf,audio', 'notation,pdf,audio'];

function createTextSchema(maxLength) {
  return createLineSchema({
    maxLength,
    requiredReason: 'required',
    tooLongReason: `longer than ${maxLength} characters`,
  });
}

/** A manifest exported from a spreadsheet has null or an empty string where it has no value. */
function createOptionalSchema(schema) {
  return z.preprocess((value) => (value === '' ? null : (value ?? null)), schema.nullable());
}

const entrySchema = z
  .strictObject({
    id: z
      .string()
      .trim()
      .regex(/^[A-Za-z0-9][\w-]{0,99}$/, 'must be at most 100 letters, digits, "-" and "_"'),
    title: createTextSchema(MAX_TITLE_LENGTH),
    composer: createOptionalSchema(createTextSchema(MAX_NAME_LENGTH)),
    instrument: z.string().trim().toLowerCase().pipe(z.enum(INSTRUMENTS)),
    level: createOptionalSchema(z.coerce.number().int().min(CONTENT_LEVELS[0]).max(CONTENT_LEVELS.at(-1))),
    bpm: createOptionalSchema(z.coerce.number().int().min(MIN_CONTENT_BPM).max(MAX_CONTENT_BPM)),
    ...Object.fromEntries(FILE_FIELDS.map((field) => [field, createOptionalSchema(z.string().trim())])),
  })
  .refine(
    (entry) => FILE_COMBINATIONS.includes(FILE_FIELDS.filter((field) => entry[field]).join()),
    'needs either "score" (with an optional "pdf") or "pdf" and "audio"',
  );

const manifestSchema = z.object({ publisher: createTextSchema(MAX_NAME_LENGTH), entries: z.array(z.unknown()) });

export function parseWithSchema(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) throw new Error(error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; '));
  return data;
}

export function parseEntry(rawEntry) {
  return parseWithSchema(entrySchema, rawEntry);
}

/** Returns `{ publisher, entries }`. The entries are not validated yet, so that one bad entry does not stop the rest. */
export async function readManifest(directory) {
  const file = await readCatalogFile(directory, 'manifest.json');
  return withFileName(file, () => parseWithSchema(manifestSchema, parseJsonFile(file)));
}
