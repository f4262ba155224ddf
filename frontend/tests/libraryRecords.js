import { buildContent } from './homeworkRecords';
import { USER_IDS } from './records';

export function buildUpload(fields) {
  return buildContent({
    id: 'upload-1',
    source: 'upload',
    ownerId: USER_IDS.teacher,
    ownerName: 'Clara Novak',
    publisher: null,
    title: 'Recital piece',
    composer: null,
    ...fields,
  });
}

export function buildSharedLesson() {
  const owner = { ownerId: 'teacher-2', ownerName: 'Omar Haddad' };
  return buildUpload({ ...owner, id: 'shared-1', title: 'Bow study', sharedWithIds: [USER_IDS.teacher] });
}
