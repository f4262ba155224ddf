import { useTranslation } from 'react-i18next';
import ActionRow from '../../components/accounts/ActionRow';
import ChildList from '../../components/accounts/ChildList';
import DeletionRow from '../../components/accounts/DeletionRow';
import ProfileCard from '../../components/accounts/ProfileCard';
import ProfileSwitcher from '../../components/accounts/ProfileSwitcher';
import SignOutRow from '../../components/accounts/SignOutRow';
import AppText from '../../components/ui/AppText';
import PanelGroup from '../../components/ui/PanelGroup';
import QueryView from '../../components/ui/QueryView';
import ScreenLayout from '../../components/ui/ScreenLayout';
import SectionHeading from '../../components/ui/SectionHeading';
import useAccountDeletion from '../../hooks/accounts/useAccountDeletion';
import useSubscription from '../../hooks/billing/useSubscription';
import useCurrentUser from '../../hooks/useCurrentUser';
import useSession from '../../hooks/useSession';

export default function AccountScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  const { role } = useSession();
  const userQuery = useCurrentUser();
  const { data: subscription } = useSubscription();
  const { deleteOwnAccount } = useAccountDeletion();
  const email = userQuery.data?.email;

  // Only the card waits for the user's document, so that switching and signing out always work.
  return (
    <ScreenLayout title={t('account.title')}>
      <QueryView queries={[userQuery]}>{(user) => user && <ProfileCard user={user} />}</QueryView>
      <ProfileSwitcher />
      <ChildList />

      <SectionHeading title={t('account.settings')} />
      <PanelGroup>
        {role === 'teacher' && (
          <ActionRow
            icon="card-outline"
            title={t('account.subscription')}
            onPress={() => navigation.navigate('Subscription')}
          />
        )}
        <ActionRow
          icon="notifications-outline"
          title={t('account.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        {role === 'parent' && (
          <ActionRow icon="keypad-outline" title={t('pin.title')} onPress={() => navigation.navigate('ParentPin')} />
        )}
        {role !== 'teacher' && (
          <ActionRow
            icon="mail-open-outline"
            title={t('account.enterCode')}
            onPress={() => navigation.navigate('AcceptInvite')}
          />
        )}
        {Boolean(email) && (
          <ActionRow
            icon="key-outline"
            title={t('reset.title')}
            onPress={() => navigation.navigate('ResetPassword', { email })}
          />
        )}
      </PanelGroup>

      <PanelGroup>
        <SignOutRow />
        {Boolean(email) && (
          <DeletionRow
            title={t('deletion.action')}
            message={t(`deletion.${role}`)}
            warning={subscription?.source === 'appStore' && t('deletion.appStore')}
            onDelete={deleteOwnAccount}
          />
        )}
      </PanelGroup>
      {email === null && (
        <AppText size="small" color="secondaryText" centered>
          {t('account.askParent')}
        </AppText>
      )}
    </ScreenLayout>
  );
}
