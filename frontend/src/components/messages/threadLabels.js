import { listThreadMembers } from '@etudio/domain';
import i18n from '../../locales/i18n';
import { formatTimeOfDay } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';

const t = i18n.getFixedT(null, 'messages');

function listOtherMembers(link, userId) {
  return listThreadMembers(link).filter(({ id }) => id !== userId);
}

export function getThreadTitle(link, role) {
  return role === 'teacher' ? link.studentName : link.teacherName;
}

/** "Mia, Yuki (parent) and you" */
export function describeMembers(link, userId) {
  const names = listOtherMembers(link, userId).map(({ name, role }) =>
    t(`members.${role}`, { name: getFirstName(name) }),
  );
  return t('members.summary', { names: names.join(', ') });
}

export function getSenderName(link, senderId, userId) {
  if (senderId === userId) return t('members.you');
  const sender = listThreadMembers(link).find(({ id }) => id === senderId);
  return sender ? getFirstName(sender.name) : t('members.former');
}

function describeReaders(link, { senderId, readerIds }) {
  const recipients = listOtherMembers(link, senderId);
  const readers = recipients.filter(({ id }) => readerIds.includes(id));
  if (readers.length === 0) return t('delivery.sent');
  if (readers.length === recipients.length) return t('delivery.read');
  return t('delivery.readBy', { names: readers.map(({ name }) => getFirstName(name)).join(', ') });
}

/** "4:40 PM" for a received message; "4:40 PM · Read" or "Waiting to send" for one of `userId`. */
export function describeDelivery(link, row, userId) {
  if (row.deliveryState !== 'sent') return t(`delivery.${row.deliveryState}`);
  return joinDetails(formatTimeOfDay(row.sentAt), row.senderId === userId && describeReaders(link, row));
}
