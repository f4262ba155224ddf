import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contentEditFormSchema, uploadFormSchema } from './contentSchemas.js';

const DETAILS = { title: 'Recital piece', instrument: 'violin', level: null };
const LARGEST_UPLOAD = {
  ...DETAILS,
  pdf: { sizeBytes: 20_971_520 },
  audio: { sizeBytes: 52_428_800 },
  feedbackEnabled: true,
};

function listReasons(schema, values) {
  return schema.safeParse(values).error?.issues.map(({ message }) => message) ?? [];
}

test('accepts a PDF of 20 MB and audio of 50 MB', () => {
  assert.deepEqual(listReasons(uploadFormSchema, LARGEST_UPLOAD), []);
});

for (const [fields, expectedReason] of [
  [{ pdf: { sizeBytes: 20_971_521 } }, 'file-too-large'],
  [{ audio: { sizeBytes: 52_428_801 } }, 'file-too-large'],
  [{ audio: { sizeBytes: 0 } }, 'file-empty'],
  [{ pdf: null }, 'pdf-required'],
  [{ title: ' \n' }, 'title-required'],
]) {
  test(`refuses an upload with ${JSON.stringify(fields)} as ${expectedReason}`, () => {
    assert.deepEqual(listReasons(uploadFormSchema, { ...LARGEST_UPLOAD, ...fields }), [expectedReason]);
  });
}

test('reads a typed bpm with surrounding spaces', () => {
  assert.equal(contentEditFormSchema.parse({ ...DETAILS, bpm: ' 96 ' }).bpm, 96);
});

test('reads an empty bpm as null', () => {
  assert.equal(contentEditFormSchema.parse({ ...DETAILS, bpm: '' }).bpm, null);
});

for (const bpm of ['19', '301', '92.5', 'fast']) {
  test(`refuses the bpm "${bpm}"`, () => {
    assert.deepEqual(listReasons(contentEditFormSchema, { ...DETAILS, bpm }), ['bpm-invalid']);
  });
}
