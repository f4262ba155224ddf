import { renderEmail } from './renderEmail.js';

export function buildPasswordResetEmail({ email, link }) {
  return renderEmail({
    to: email,
    subject: 'Reset your Etudio password',
    intro: `Someone asked to reset the password for ${email}.`,
    actionLabel: 'Choose a new password',
    actionUrl: link,
    footer: "If that wasn't you, ignore this email and your password stays the same.",
  });
}

export function buildTeacherWelcomeEmail({ email, name, link }) {
  return renderEmail({
    to: email,
    subject: 'Welcome to Etudio',
    intro: `Hello, ${name}. Your teacher account is ready. Set a password, then sign in to the app as ${email} and invite your first student.`,
    actionLabel: 'Set your password',
    actionUrl: link,
    footer: 'If the link has expired, tap "Forgot your password?" in the app to get a new one.',
  });
}
