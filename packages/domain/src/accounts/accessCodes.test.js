import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACCESS_CODE_ALPHABET, accessCodeSchema, parseInviteLink } from './accessCodes.js';

for (const typedCode of ['acde 2345', ' ACDE-2345\n', 'ACDE\u20132345', 'ACDE\u00A02345\u200B']) {
  test(`reads ${JSON.stringify(typedCode)} as ACDE2345`, () => {
    assert.equal(accessCodeSchema.parse(typedCode), 'ACDE2345');
  });
}

test('rejects a code of seven characters', () => {
  assert.equal(accessCodeSchema.safeParse('ACDE-234').error.issues[0].message, 'code-invalid');
});

test('has no look-alike characters in its alphabet', () => {
  assert.doesNotMatch(ACCESS_CODE_ALPHABET, /[0O1IL]/);
});

test('reads the code of a deep link', () => {
  assert.equal(parseInviteLink('etudio://invite/ACDE2345'), 'ACDE2345');
});

test('finds no code in another link', () => {
  assert.equal(parseInviteLink('etudio://library'), null);
});
