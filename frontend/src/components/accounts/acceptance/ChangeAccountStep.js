import { useTranslation } from 'react-i18next';
import { useDeferredCode } from '../../../hooks/accounts/useInviteLinks';
import useSignIn from '../../../hooks/accounts/useSignIn';
import useSession from '../../../hooks/useSession';
import AppText from '../../ui/AppText';
import NoticeBanner from '../../ui/NoticeBanner';
import Panel from '../../ui/Panel';
import PanelGroup from '../../ui/PanelGroup';
import ScreenLayout from '../../ui/ScreenLayout';
import ForgotPasswordButton from '../ForgotPasswordButton';
import PasswordForm from '../PasswordForm';
import ProfileSwitcher from '../ProfileSwitcher';
import SignOutRow from '../SignOutRow';
import InviteSummary from './InviteSummary';

/** Leads to the account that `invite` is for, where the invite opens again. */
export default function ChangeAccountStep({ invite }) {
  const { t } = useTranslation('accounts');
  const { role } = useSession();
  const { openWithPassword } = useSignIn();
  const { code, email } = invite;
  useDeferredCode(code);

  return (
    <ScreenLayout title={t('accept.title')} offlineMessage={t('offline')}>
      <InviteSummary invite={invite} />
      {role ? (
        <>
          <NoticeBanner tone="amber" message={t('accept.otherAccount', { email })} />
          <ProfileSwitcher />
          <PanelGroup>
            <SignOutRow />
          </PanelGroup>
        </>
      ) : (
        <Panel>
          <AppText>{t('accept.signInFirst')}</AppText>
          <PasswordForm
            submitLabel={t('signIn.submit')}
            onSubmit={(password) => openWithPassword({ email, password })}
          />
          <ForgotPasswordButton email={email} />
        </Panel>
      )}
    </ScreenLayout>
  );
}
