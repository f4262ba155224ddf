import { formatAccessCode, INVITE_LIFETIME_DAYS, nameSchema } from '@etudio/domain';
import { renderEmail } from './renderEmail.js';

function describeInvite({ role, studentName, instrument }, teacherName) {
  const homework = instrument === 'other' ? 'music homework' : `${instrument} homework`;
  if (role === 'student') {
    return {
      subject: `${teacherName} invited you to Etudio`,
      intro: `Hello, ${studentName}. Get your ${homework} on your phone, hear how it should sound, and see how each note went.`,
    };
  }
  return {
    subject: `${teacherName} invited you to follow ${studentName} on Etudio`,
    intro: `${studentName} gets ${homework} with feedback on every note. As a parent, you see the scores, hear each recording and can message ${teacherName}.`,
  };
}

export function buildInviteEmail({ invite, teacherName, code, invitePageUrl }) {
  return renderEmail({
    to: invite.email,
    // A teacher writes their own name, and the rules do not keep it to one line.
    ...describeInvite(invite, nameSchema.catch('Your teacher').parse(teacherName)),
    actionLabel: 'Accept the invite',
    actionUrl: `${invitePageUrl}#${code}`,
    codeHint: 'Or open Etudio on your phone, tap "I have an invite code" and enter:',
    code: formatAccessCode(code),
    footer: `This code works once, for ${INVITE_LIFETIME_DAYS} days. If you weren't expecting it, you can ignore this email.`,
  });
}
