import { useTranslation } from 'react-i18next';
import useParentInviteForm from '../../hooks/accounts/useParentInviteForm';
import { getFirstName } from '../../utils/names';
import FormField from '../forms/FormField';
import { EMAIL_INPUT_PROPS } from '../forms/TextField';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import PillButton from '../ui/PillButton';
import PaidActionError from './PaidActionError';

export default function ParentInviteSheet({ link, onDismiss }) {
  const { t } = useTranslation('accounts');
  const { form, submit, isPending, error } = useParentInviteForm(link.studentId, onDismiss);
  return (
    <BottomSheet visible title={t('family.inviteParent')} onDismiss={onDismiss}>
      <AppText color="secondaryText">{t('family.inviteParentHint', { name: getFirstName(link.studentName) })}</AppText>
      <FormField
        form={form}
        name="email"
        label={t('invite.parentEmail')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <PaidActionError error={error} onLeave={onDismiss} />
      <PillButton label={t('family.askApproval')} loading={isPending} onPress={submit} />
    </BottomSheet>
  );
}
