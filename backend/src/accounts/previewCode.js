import { codeEntrySchema } from '@etudio/domain';
import { readUser } from '../core/firestoreRecords.js';
import { requireAccessCode } from './accessCodes.js';
import { requireUsableChildCode } from './childAccess.js';
import { findInvitedUser, requireUsableInvite } from './invites/inviteRecords.js';

function describeAccount(user, caller) {
  if (!user) return 'none';
  return user.id === caller?.id ? 'caller' : 'other';
}

async function previewInvite(context, accessCode, caller) {
  const invite = await requireUsableInvite(context, accessCode);
  const [teacher, user] = await Promise.all([readUser(context.db, invite.teacherId), findInvitedUser(context, invite)]);
  return {
    kind: 'invite',
    role: invite.role,
    email: invite.email,
    teacherName: teacher.name,
    studentName: invite.studentName,
    instrument: invite.instrument,
    hasStudent: invite.studentId !== null,
    account: describeAccount(user, caller),
  };
}

async function previewChildCode({ db, getNow }, accessCode) {
  requireUsableChildCode(accessCode, getNow());
  const student = await readUser(db, accessCode.studentId);
  return { kind: 'childSignIn', studentName: student.name };
}

export const previewCode = {
  isPublic: true,
  schema: codeEntrySchema,
  async handler(context, { caller, input: { code }, ipAddress }) {
    const accessCode = await requireAccessCode(context, { code, ipAddress });
    if (accessCode.kind === 'childSignIn') return previewChildCode(context, accessCode);
    return previewInvite(context, accessCode, caller);
  },
};
