import { useTranslation } from 'react-i18next';
import useParentInviteForm from '../../hooks/accounts/useParentInviteForm';
import { getFirstName } from '../../utils/names';
import PaidActionError from '../billing/PaidActionError';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import PillButton from '../ui/PillButton';
import EmailField from './EmailField';

export default function ParentInviteSheet({ link, onDismiss }) {
  const { t } = useTranslation('accounts');
  const { form, submit, isPending, error } = useParentInviteForm(link.studentId, onDismiss);
  return (
    <BottomSheet visible title={t('family.inviteParent')} onDismiss={onDismiss}>
      <AppText color="secondaryText">{t('family.inviteParentHint', { name: getFirstName(link.studentName) })}</AppText>
      <EmailField form={form} label={t('invite.parentEmail')} autoComplete="off" onSubmitEditing={submit} />
      <PaidActionError error={error} onLeave={onDismiss} />
      <PillButton label={t('family.askApproval')} loading={isPending} onPress={submit} />
    </BottomSheet>
  );
}
