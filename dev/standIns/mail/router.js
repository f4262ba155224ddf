import { readFileSync } from 'node:fs';
import { format } from 'date-fns';
import { Router } from 'express';
import Mustache from 'mustache';
import { listEmails } from './inbox.js';
import { REFUSED_ADDRESS_PREFIX } from './smtpServer.js';

const PAGE_TEMPLATE = readFileSync(new URL('./inbox.mustache', import.meta.url), 'utf8');

/** The Auth emulator's reset link takes the new password as a query parameter, which this form adds. */
function buildPasswordForm({ text }) {
  const [link] = text.match(/\S+mode=resetPassword\S+/) ?? [];
  if (!link) return null;
  const { origin, pathname, searchParams } = new URL(link);
  return { action: origin + pathname, parameters: [...searchParams].map(([name, value]) => ({ name, value })) };
}

function renderInbox(selectedId) {
  const emails = listEmails();
  const selectedEmail = emails.find(({ id }) => id === selectedId) ?? emails[0];
  return Mustache.render(PAGE_TEMPLATE, {
    refusedPrefix: REFUSED_ADDRESS_PREFIX,
    selectedEmail,
    passwordForm: selectedEmail && buildPasswordForm(selectedEmail),
    emails: emails.map((email) => ({
      ...email,
      isSelected: email === selectedEmail,
      time: format(email.receivedAt, 'MMM d, p'),
    })),
  });
}

/** Serves the inbox page, and `/emails?to=ADDRESS` as JSON, newest first. */
export function createMailRouter() {
  return Router()
    .get('/', ({ query }, response) => response.send(renderInbox(query.id)))
    .get('/emails', ({ query }, response) => response.json(listEmails().filter(({ to }) => to === query.to)));
}
