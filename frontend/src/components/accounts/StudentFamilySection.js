import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useOpenInvites from '../../hooks/accounts/useOpenInvites';
import InitialsAvatar from '../ui/InitialsAvatar';
import ListRow from '../ui/ListRow';
import PanelGroup from '../ui/PanelGroup';
import SectionHeading from '../ui/SectionHeading';
import ActionRow from './ActionRow';
import InviteRow from './InviteRow';
import ParentInviteSheet from './ParentInviteSheet';
import StudentArchiveButton from './StudentArchiveButton';

/** What a teacher manages about the student of `link`: the parents, invites to more of them, and archiving. */
export default function StudentFamilySection({ link }) {
  const { t } = useTranslation('accounts');
  const { data: invites = [] } = useOpenInvites();
  const [isInviting, setIsInviting] = useState(false);
  const parentInvites = invites.filter((invite) => invite.studentId === link.studentId);

  if (!link.isChild) return <StudentArchiveButton link={link} />;
  return (
    <>
      <SectionHeading title={t('family.title')} />
      <PanelGroup>
        {Object.entries(link.parentNames).map(([parentId, name]) => (
          <ListRow key={parentId} leading={<InitialsAvatar name={name} />} title={name} subtitle={t('roles.parent')} />
        ))}
        {parentInvites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} />
        ))}
        {link.active && <ActionRow icon="add" title={t('family.inviteParent')} onPress={() => setIsInviting(true)} />}
      </PanelGroup>
      <StudentArchiveButton link={link} />
      {isInviting && <ParentInviteSheet link={link} onDismiss={() => setIsInviting(false)} />}
    </>
  );
}
