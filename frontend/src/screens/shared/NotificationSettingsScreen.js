import { useTranslation } from 'react-i18next';
import KindSwitches from '../../components/notifications/KindSwitches';
import PermissionNotice from '../../components/notifications/PermissionNotice';
import AppText from '../../components/ui/AppText';
import QueryView from '../../components/ui/QueryView';
import ScreenLayout from '../../components/ui/ScreenLayout';
import SectionHeading from '../../components/ui/SectionHeading';
import useCurrentUser from '../../hooks/useCurrentUser';
import useProfiles from '../../hooks/useProfiles';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const { profiles, session } = useProfiles();
  const userQuery = useCurrentUser();
  const isChildOnFamilyPhone = session.role === 'student' && profiles.some(({ role }) => role === 'parent');
  return (
    <ScreenLayout title={t('title')} offlineMessage={t('offline')}>
      <PermissionNotice />
      <QueryView queries={[userQuery]}>
        {(user) => (
          <>
            <SectionHeading title={t('kindsTitle')} />
            <KindSwitches user={user} />
            <AppText size="small" color="secondaryText">
              {isChildOnFamilyPhone ? t('scopeOnFamilyPhone') : t('scope', { context: user.role })}
            </AppText>
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
