import assert from 'node:assert/strict';
import { test } from 'node:test';
import { JOBS } from '@etudio/backend/src/features.js';
import { createTestContext, TEST_NOW } from '../../support/testContext.js';
import { createTestMediaAdapters } from '../../support/testMedia.js';

const context = createTestContext(createTestMediaAdapters());

test('a test context refuses a query that has no composite index', () => {
  const query = context.db.collection('attempts').where('state', '==', 'scored').orderBy('total');

  assert.throws(() => query.get(), /no composite index/);
});

for (const [name, job] of Object.entries(JOBS)) {
  test(`the queries of the job ${name} are indexed`, () => assert.doesNotReject(job.run(context, TEST_NOW)));
}
