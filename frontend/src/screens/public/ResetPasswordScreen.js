import { useTranslation } from 'react-i18next';
import EmailField from '../../components/accounts/EmailField';
import FormIntro from '../../components/accounts/FormIntro';
import SubmitScreenLayout from '../../components/forms/SubmitScreenLayout';
import Panel from '../../components/ui/Panel';
import PillButton from '../../components/ui/PillButton';
import ScreenLayout from '../../components/ui/ScreenLayout';
import StateMessage from '../../components/ui/StateMessage';
import usePasswordResetForm from '../../hooks/accounts/usePasswordResetForm';

export default function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('accounts');
  const { form, requestedEmail, ...submission } = usePasswordResetForm(route.params?.email);

  if (requestedEmail) {
    return (
      <ScreenLayout
        title={t('reset.title')}
        footer={<PillButton label={t('actions.done')} onPress={() => navigation.goBack()} />}
      >
        <StateMessage
          icon="mail-unread-outline"
          title={t('reset.sentTitle')}
          message={t('reset.sent', { email: requestedEmail })}
        />
      </ScreenLayout>
    );
  }
  return (
    <SubmitScreenLayout title={t('reset.title')} submitLabel={t('reset.submit')} submission={submission}>
      <FormIntro icon="key-outline" title={t('reset.heading')} message={t('reset.intro')} />
      <Panel>
        <EmailField form={form} onSubmitEditing={submission.submit} />
      </Panel>
    </SubmitScreenLayout>
  );
}
