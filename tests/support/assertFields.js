import assert from 'node:assert/strict';

/** Asserts that `record` has `expectedFields`, whatever other fields it has. */
export function assertFields(record, expectedFields) {
  const actualFields = Object.fromEntries(Object.keys(expectedFields).map((field) => [field, record[field]]));
  assert.deepEqual(actualFields, expectedFields);
}
