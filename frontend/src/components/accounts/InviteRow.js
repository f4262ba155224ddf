import { getInviteDisplayStatus } from '@etudio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useNow from '../../hooks/useNow';
import IconTile from '../ui/IconTile';
import InitialsAvatar from '../ui/InitialsAvatar';
import ListRow from '../ui/ListRow';
import StatusPill from '../ui/StatusPill';
import InviteSheet from './InviteSheet';

const TONES_BY_STATUS = { awaitingApproval: 'blue', expired: 'amber', undelivered: 'red', declined: 'red' };

export default function InviteRow({ invite }) {
  const { t } = useTranslation('accounts');
  const [isOpen, setIsOpen] = useState(false);
  const status = getInviteDisplayStatus(invite, useNow());
  const { studentId, studentName, role } = invite;
  const person = studentId
    ? {
        leading: <IconTile icon="person-add-outline" tone="gray" round />,
        title: t('invites.otherParent'),
        subtitle: t('invites.forStudent', { studentName }),
      }
    : {
        leading: <InitialsAvatar name={studentName} tone="gray" />,
        title: studentName,
        subtitle: t(`invites.recipients.${role}`),
      };

  return (
    <>
      <ListRow
        {...person}
        pill={<StatusPill label={t(`invites.statuses.${status}`)} tone={TONES_BY_STATUS[status]} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InviteSheet invite={invite} status={status} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
