import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useOtherProfiles from '../../hooks/accounts/useOtherProfiles';
import useProfiles from '../../hooks/useProfiles';
import { isChildProfile } from '../../store/accounts/profileSummaries';
import { joinDetails } from '../../utils/text';
import InitialsAvatar from '../ui/InitialsAvatar';
import ListRow from '../ui/ListRow';
import PanelGroup from '../ui/PanelGroup';
import SectionHeading from '../ui/SectionHeading';
import StatusPill from '../ui/StatusPill';

function ProfileRow({ profile, name: storedName, queueEntries }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { session, openProfile } = useProfiles();
  const roleLabel = t(`roles.${profile.role}`);
  const name = storedName ?? roleLabel;
  const waitingLabel = queueEntries.length > 0 && t('profiles.waiting', { count: queueEntries.length });

  function handlePress() {
    if (!isChildProfile(profile)) navigation.navigate('UnlockProfile', { userId: profile.userId });
    else if (session.role === 'parent') navigation.navigate('Handover', { studentId: profile.userId });
    else openProfile(profile);
  }

  return (
    <ListRow
      aria-label={joinDetails(t('profiles.switchTo', { name }), waitingLabel)}
      leading={<InitialsAvatar name={name} />}
      title={name}
      subtitle={roleLabel}
      pill={waitingLabel && <StatusPill tone="blue" label={waitingLabel} />}
      onPress={handlePress}
    />
  );
}

/** The other profiles on this phone, or nothing. A child's opens at once; an adult's asks for the PIN or password. */
export default function ProfileSwitcher() {
  const { t } = useTranslation('accounts');
  const summaries = useOtherProfiles();
  if (summaries.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('profiles.title')} />
      <PanelGroup>
        {summaries.map((summary) => (
          <ProfileRow key={summary.profile.userId} {...summary} />
        ))}
      </PanelGroup>
    </>
  );
}
