import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ForgotPasswordButton from '../../components/accounts/ForgotPasswordButton';
import FormIntro from '../../components/accounts/FormIntro';
import PasswordForm from '../../components/accounts/PasswordForm';
import PinPad from '../../components/accounts/PinPad';
import ErrorBanner from '../../components/ui/ErrorBanner';
import NoticeBanner from '../../components/ui/NoticeBanner';
import Panel from '../../components/ui/Panel';
import PillButton from '../../components/ui/PillButton';
import ScreenLayout from '../../components/ui/ScreenLayout';
import StateMessage from '../../components/ui/StateMessage';
import useOtherProfiles from '../../hooks/accounts/useOtherProfiles';
import useParentPin from '../../hooks/accounts/useParentPin';
import useSignIn from '../../hooks/accounts/useSignIn';
import useAsyncAction from '../../hooks/useAsyncAction';
import useProfiles from '../../hooks/useProfiles';
import { getFirstName } from '../../utils/names';

function PinUnlock({ profile, name, pin, onUsePassword }) {
  const { t } = useTranslation('accounts');
  const { openProfile } = useProfiles();
  const [isWrong, setIsWrong] = useState(false);
  const { run, error } = useAsyncAction(async (enteredPin) => {
    setIsWrong(false);
    if (await pin.checkPin(enteredPin)) await openProfile(profile);
    else setIsWrong(true);
  });

  return (
    <>
      <PinPad
        title={t('unlock.pinHeading', { name })}
        message={t('unlock.pinHint', { name })}
        errorMessage={isWrong && t('unlock.wrongPin', { count: pin.remainingAttempts })}
        onComplete={run}
      />
      <ErrorBanner error={error} />
      <PillButton variant="text" label={t('unlock.usePassword')} onPress={onUsePassword} />
    </>
  );
}

function PasswordUnlock({ email, name, isPinBlocked }) {
  const { t } = useTranslation('accounts');
  const { openWithPassword } = useSignIn();
  return (
    <>
      <FormIntro icon="lock-closed-outline" title={t('unlock.passwordHeading', { name })} message={email} />
      {isPinBlocked && <NoticeBanner tone="amber" message={t('unlock.locked')} />}
      <Panel>
        <PasswordForm submitLabel={t('unlock.submit')} onSubmit={(password) => openWithPassword({ email, password })} />
        <ForgotPasswordButton email={email} />
      </Panel>
    </>
  );
}

function SignedOutNotice() {
  const { t } = useTranslation('accounts');
  return (
    <ScreenLayout title={t('profiles.title')}>
      <StateMessage
        icon="log-out-outline"
        tone="amber"
        title={t('unlock.signedOutTitle')}
        message={t('unlock.signedOut')}
      />
    </ScreenLayout>
  );
}

export default function UnlockProfileScreen({ route }) {
  const { t } = useTranslation('accounts');
  const { userId } = route.params;
  const { profiles } = useProfiles();
  const summary = useOtherProfiles().find(({ profile }) => profile.userId === userId);
  const pin = useParentPin(userId);
  const [prefersPassword, setPrefersPassword] = useState(false);
  if (!profiles.some((profile) => profile.userId === userId)) return <SignedOutNotice />;
  if (!summary || pin.status === 'loading') return <ScreenLayout title={t('profiles.title')} />;

  const { profile } = summary;
  const name = getFirstName(summary.name ?? t(`roles.${profile.role}`));
  return (
    <ScreenLayout title={t('profiles.title')}>
      {pin.status === 'set' && !prefersPassword ? (
        <PinUnlock profile={profile} name={name} pin={pin} onUsePassword={() => setPrefersPassword(true)} />
      ) : (
        <PasswordUnlock email={profile.email} name={name} isPinBlocked={pin.status === 'blocked'} />
      )}
    </ScreenLayout>
  );
}
