import { readdirSync } from 'node:fs';
import { indexes } from '../../../backend/firestore.indexes.json';
import { isQueryIndexed } from '../../../tests/support/isQueryIndexed';

const QUERY_BUILDERS = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('Service.js'))
  .flatMap((fileName) => Object.entries(require(`./${fileName}`)))
  .filter(([name]) => name.startsWith('query'));

// A builder only copies its parameters into filters, except the viewer's role, which selects the filters.
describe.each(['teacher', 'parent'])('for a %s', (role) => {
  test.each(QUERY_BUILDERS)('%s has its composite index', (name, buildQuery) => {
    expect(isQueryIndexed(indexes, buildQuery({ role }, {}))).toBe(true);
  });
});
