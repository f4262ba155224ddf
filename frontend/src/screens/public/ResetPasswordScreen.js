import { useTranslation } from 'react-i18next';
import FormIntro from '../../components/accounts/FormIntro';
import SubmitScreenLayout from '../../components/accounts/SubmitScreenLayout';
import FormField from '../../components/forms/FormField';
import { EMAIL_INPUT_PROPS } from '../../components/forms/TextField';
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
        <FormField
          form={form}
          name="email"
          label={t('fields.email')}
          {...EMAIL_INPUT_PROPS}
          returnKeyType="send"
          onSubmitEditing={submission.submit}
        />
      </Panel>
    </SubmitScreenLayout>
  );
}
