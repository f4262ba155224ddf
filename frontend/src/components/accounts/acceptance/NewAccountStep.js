import { useTranslation } from 'react-i18next';
import { useNewAccountForm } from '../../../hooks/accounts/useInviteAcceptance';
import DiscardGuard from '../../forms/DiscardGuard';
import FormField from '../../forms/FormField';
import SubmitScreenLayout from '../../forms/SubmitScreenLayout';
import Panel from '../../ui/Panel';
import NameField from '../NameField';
import PasswordField from '../PasswordField';
import ConsentField from './ConsentField';
import InviteSummary from './InviteSummary';

export default function NewAccountStep({ invite }) {
  const { t } = useTranslation('accounts');
  const { form, ...submission } = useNewAccountForm(invite);
  return (
    <SubmitScreenLayout title={t('accept.title')} submitLabel={t('accept.create')} submission={submission}>
      <InviteSummary invite={invite} />
      <Panel>
        <NameField form={form} returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField form={form} hint={t('accept.passwordHint')} autoComplete="new-password" />
        {invite.role === 'parent' && (
          <FormField form={form} name="hasConsent" component={ConsentField} invite={invite} />
        )}
      </Panel>
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </SubmitScreenLayout>
  );
}
