import { doc, updateDoc } from 'firebase/firestore';

export function queryUser(userId) {
  return { collection: 'users', id: userId, keepOffline: true };
}

/** A teacher's links to students, archived ones included. */
export function queryStudentsOfTeacher(teacherId) {
  return { collection: 'links', filters: [['teacherId', '==', teacherId]], keepOffline: true };
}

/** A student's links to teachers, for the student or a parent. */
export function queryTeachersOfStudent(studentId) {
  const filters = [
    ['studentId', '==', studentId],
    ['kind', '==', 'teacher'],
  ];
  return { collection: 'links', filters, keepOffline: true };
}

export function queryChildrenOfParent(parentId) {
  return { collection: 'links', filters: [['parentId', '==', parentId]], keepOffline: true };
}

export function updateUser(client, userId, fields) {
  return updateDoc(doc(client.firestore, 'users', userId), fields);
}
