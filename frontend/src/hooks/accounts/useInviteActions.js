import { useTranslation } from 'react-i18next';
import { resendInvite, revokeInvite } from '../../api/inviteService';
import useAsyncAction from '../useAsyncAction';
import useSession from '../useSession';
import useToast from '../useToast';

export default function useInviteActions(invite, onDone) {
  const { t } = useTranslation('accounts');
  const { client } = useSession();
  const showToast = useToast();

  const resend = useAsyncAction(async () => {
    await resendInvite(client, invite.id);
    showToast(t('invite.sent', { email: invite.email }));
    onDone();
  });

  const revoke = useAsyncAction(async () => {
    await revokeInvite(client, invite.id);
    showToast(t('invites.revoked'));
    onDone();
  });

  return { resend, revoke };
}
