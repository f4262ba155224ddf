import { useTranslation } from 'react-i18next';
import useOpenInvites from '../../hooks/accounts/useOpenInvites';
import PanelGroup from '../ui/PanelGroup';
import SectionHeading from '../ui/SectionHeading';
import InviteRow from './InviteRow';

/** The teacher's open invites, newest first, or nothing when there are none. */
export default function PendingInviteList() {
  const { t } = useTranslation('accounts');
  const { data: invites = [] } = useOpenInvites();
  if (invites.length === 0) return null;

  const sortedInvites = [...invites].sort((first, second) => second.createdAt - first.createdAt);
  return (
    <>
      <SectionHeading title={t('invites.title')} />
      <PanelGroup>
        {sortedInvites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} />
        ))}
      </PanelGroup>
    </>
  );
}
