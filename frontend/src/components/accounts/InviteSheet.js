import { canResendInvite } from '@etudio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useInviteActions from '../../hooks/accounts/useInviteActions';
import { formatFullDate } from '../../utils/dates';
import PaidActionError from '../billing/PaidActionError';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import ConfirmPrompt from '../ui/ConfirmPrompt';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import PillButton from '../ui/PillButton';

// The confirmation is a step of this sheet, because iOS cannot present one modal while it dismisses another.
export default function InviteSheet({ invite, status, onDismiss }) {
  const { t } = useTranslation('accounts');
  const { resend, revoke } = useInviteActions(invite, onDismiss);
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) {
    return (
      <BottomSheet visible title={t('invites.revokeTitle')} onDismiss={onDismiss}>
        <ConfirmPrompt
          destructive
          message={t('invites.revokeMessage', { email: invite.email })}
          confirmLabel={t('invites.confirmRevoke')}
          cancelLabel={t('invites.keep')}
          loading={revoke.isPending}
          error={revoke.error}
          onConfirm={revoke.run}
          onDismiss={() => setIsConfirming(false)}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet visible title={invite.studentName} onDismiss={onDismiss}>
      <ListRow leading={<IconTile icon="mail-outline" />} title={invite.email} subtitle={t(`roles.${invite.role}`)} />
      <AppText color="secondaryText">
        {t(`invites.details.${status}`, { date: invite.expiresAt && formatFullDate(invite.expiresAt) })}
      </AppText>
      <PaidActionError error={resend.error} onLeave={onDismiss} />
      {canResendInvite(invite) && (
        <PillButton
          icon="paper-plane-outline"
          label={t('invites.resend')}
          loading={resend.isPending}
          onPress={resend.run}
        />
      )}
      <PillButton variant="danger" label={t('invites.revoke')} onPress={() => setIsConfirming(true)} />
    </BottomSheet>
  );
}
