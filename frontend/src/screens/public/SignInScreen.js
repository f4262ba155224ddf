import { signInSchema } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmailField from '../../components/accounts/EmailField';
import ForgotPasswordButton from '../../components/accounts/ForgotPasswordButton';
import PasswordField from '../../components/accounts/PasswordField';
import ProfileSwitcher from '../../components/accounts/ProfileSwitcher';
import WelcomeBanner from '../../components/accounts/WelcomeBanner';
import ActionFooter from '../../components/ui/ActionFooter';
import AppText from '../../components/ui/AppText';
import ErrorBanner from '../../components/ui/ErrorBanner';
import FocusedStatusBar from '../../components/ui/FocusedStatusBar';
import KeyboardFrame from '../../components/ui/KeyboardFrame';
import OfflineBanner from '../../components/ui/OfflineBanner';
import Panel from '../../components/ui/Panel';
import PillButton from '../../components/ui/PillButton';
import useSignIn from '../../hooks/accounts/useSignIn';
import useSubmittableForm from '../../hooks/useSubmittableForm';
import { SCREEN_CONTENT } from '../../styles/theme';
import { useColors } from '../../styles/themeHooks';

const EMPTY_VALUES = { email: '', password: '' };

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { openWithPassword } = useSignIn();
  const { form, submit, isPending, error } = useSubmittableForm(signInSchema, EMPTY_VALUES, openWithPassword);

  return (
    <KeyboardFrame style={[styles.screen, { backgroundColor: colors.background }]}>
      <FocusedStatusBar style="light" />
      <View style={{ height: insets.top, backgroundColor: colors.brand }} />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
        <WelcomeBanner />
        <View style={styles.content}>
          <OfflineBanner message={t('offline')} />
          <ProfileSwitcher />
          <Panel>
            <EmailField
              form={form}
              textContentType="username"
              returnKeyType="next"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField form={form} onSubmitEditing={submit} />
            <ErrorBanner error={error} />
            <PillButton label={t('signIn.submit')} loading={isPending} onPress={submit} />
            <ForgotPasswordButton email={form.watch('email')} />
          </Panel>
          <AppText size="small" color="secondaryText" centered style={styles.prompt}>
            {t('signIn.askTeacher')}
          </AppText>
          <PillButton
            variant="outlined"
            icon="mail-open-outline"
            label={t('signIn.enterCode')}
            onPress={() => navigation.navigate('AcceptInvite')}
          />
        </View>
      </ScrollView>
      <ActionFooter />
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { ...SCREEN_CONTENT, flexGrow: 0 },
  prompt: { marginTop: 8 },
});
