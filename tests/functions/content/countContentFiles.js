export async function countContentFiles({ db }, contentId) {
  return (await db.collection('media').where('parentId', '==', contentId).get()).size;
}
