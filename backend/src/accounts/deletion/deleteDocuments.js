const PAGE_SIZE = 100;

/** Calls `deletePage(references)`, which must delete them, until no document matches `query`. */
export async function deleteInPages(query, deletePage) {
  const { docs } = await query.select().limit(PAGE_SIZE).get();
  if (docs.length > 0) await deletePage(docs.map(({ ref }) => ref));
  if (docs.length === PAGE_SIZE) await deleteInPages(query, deletePage);
}

/** Deletes every document that matches `query`, without their subcollections. */
export function deleteDocuments(query) {
  return deleteInPages(query, (references) => {
    const batch = query.firestore.batch();
    for (const reference of references) batch.delete(reference);
    return batch.commit();
  });
}

/** Deletes the documents of each of `collections` whose `field` equals `value`. */
export async function deleteWhere(db, collections, field, value) {
  await Promise.all(collections.map((name) => deleteDocuments(db.collection(name).where(field, '==', value))));
}
