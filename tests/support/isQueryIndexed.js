const RANGE_OPERATORS = ['<', '<=', '>', '>=', '!=', 'not-in'];
const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

/**
 * Returns whether production Firestore can run a query descriptor with the composite `indexes`. It needs one when it
 * has equality filters and also orders by, or has a range on, another field.
 */
export function isQueryIndexed(indexes, { collection, filters = [], order }) {
  const isRange = (filter) => RANGE_OPERATORS.includes(filter[1]);
  const [sortField, direction = 'asc'] = order ?? [filters.find(isRange)?.[0]];
  if (!sortField) return true;
  const equalityFields = filters.filter((filter) => !isRange(filter)).map(([field]) => field);
  if (equalityFields.length === 0) return true;

  return indexes.some(({ collectionGroup, fields }) => {
    const leadingFields = fields.slice(0, -1).map(({ fieldPath }) => fieldPath);
    return (
      collectionGroup === collection &&
      fields.at(-1).fieldPath === sortField &&
      fields.at(-1).order === ORDERS[direction] &&
      leadingFields.sort().join() === equalityFields.sort().join()
    );
  });
}
