// Each function here finishes its reads before its first write, as a transaction requires.
import { getParentLinkId, getTeacherLinkId } from '@etudio/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { createRefusal } from '../../core/errors.js';
import { readUser } from '../../core/firestoreRecords.js';
import {
  buildConsentFields,
  buildParentLinkFields,
  buildTeacherLinkFields,
  buildUserFields,
} from '../accountRecords.js';
import { readStudentLinks } from '../familyLinks.js';
import { getApprovalReference } from './inviteRecords.js';

function addParentLink({ db, getNow }, transaction, { parent, student }) {
  const reference = db.doc(`links/${getParentLinkId(parent.id, student.id)}`);
  transaction.create(reference, buildParentLinkFields({ parent, student }, getNow()));
}

function addTeacherLink({ db, getNow }, transaction, members) {
  const reference = db.doc(`links/${getTeacherLinkId(members.teacher.id, members.student.id)}`);
  transaction.create(reference, buildTeacherLinkFields(members, getNow()));
}

/** Links an adult or an existing child to the invite's teacher, or reopens their archived link. */
async function linkStudent(context, transaction, { invite, student, consentParentId = null }) {
  const { db, getNow } = context;
  const { teacherId, instrument } = invite;
  const teacher = await readUser(db, teacherId, transaction);
  const { teacherLinks, parentLinks } = await readStudentLinks(db, student.id, transaction);

  const existingLink = teacherLinks.find((link) => link.teacherId === teacherId);
  const parents = parentLinks.map((link) => ({ id: link.parentId, name: link.parentName }));
  if (existingLink) {
    const fields = { active: true, instrument, ...buildConsentFields(consentParentId, getNow()) };
    transaction.update(db.doc(`links/${existingLink.id}`), fields);
  } else {
    addTeacherLink(context, transaction, { teacher, student, parents, instrument, consentParentId });
  }
  return student.id;
}

async function linkNewChild(context, transaction, { invite, parent, studentId }) {
  const { db, getNow } = context;
  const { teacherId, studentName: name, birthDate, instrument } = invite;
  const teacher = await readUser(db, teacherId, transaction);

  const fields = buildUserFields({ role: 'student', name, birthDate, timeZone: parent.timeZone }, getNow());
  const student = { id: studentId, ...fields };
  transaction.create(db.doc(`users/${studentId}`), fields);
  addParentLink(context, transaction, { parent, student });
  addTeacherLink(context, transaction, { teacher, student, parents: [parent], instrument, consentParentId: parent.id });
  return studentId;
}

async function linkAnotherParent(context, transaction, { invite, parent }) {
  const { db } = context;
  const student = await readUser(db, invite.studentId, transaction);
  const { teacherLinks, parentLinks } = await readStudentLinks(db, student.id, transaction);
  if (parentLinks.some((link) => link.parentId === parent.id)) {
    throw createRefusal('already-exists', 'already-parent', `${parent.id} is already a parent of ${student.id}`);
  }

  addParentLink(context, transaction, { parent, student });
  for (const { id } of teacherLinks) {
    transaction.update(db.doc(`links/${id}`), new FieldPath('parentNames', parent.id), parent.name);
  }
  transaction.update(getApprovalReference(db, invite.id), { acceptedBy: parent.id });
  return student.id;
}

/**
 * Writes the links that `invite` gives `user`, and returns the student's id. For a parent's invite that names no
 * student, `childId` is one of the parent's children, or a new Auth user whose document is written here.
 */
export async function linkInvitedUser(context, transaction, { invite, user, childId }) {
  if (invite.role === 'student') return linkStudent(context, transaction, { invite, student: user });
  if (invite.studentId) return linkAnotherParent(context, transaction, { invite, parent: user });

  const child = await readUser(context.db, childId, transaction);
  if (child) return linkStudent(context, transaction, { invite, student: child, consentParentId: user.id });
  return linkNewChild(context, transaction, { invite, parent: user, studentId: childId });
}
