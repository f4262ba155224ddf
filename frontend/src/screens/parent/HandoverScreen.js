import { useTranslation } from 'react-i18next';
import PinSetup from '../../components/accounts/PinSetup';
import PillButton from '../../components/ui/PillButton';
import ScreenLayout from '../../components/ui/ScreenLayout';
import SkeletonList from '../../components/ui/SkeletonList';
import StateMessage from '../../components/ui/StateMessage';
import useChildLink from '../../hooks/accounts/useChildLink';
import useHandover from '../../hooks/accounts/useHandover';
import { describeError } from '../../utils/errors';
import { getFirstName } from '../../utils/names';

export default function HandoverScreen({ navigation, route }) {
  const { t } = useTranslation('accounts');
  const { studentId } = route.params;
  const { needsPin, replacePin, error, retry } = useHandover(studentId);
  const { data: link } = useChildLink(studentId);
  const name = link ? getFirstName(link.studentName) : t('handover.unnamedChild');

  return (
    <ScreenLayout title={t('handover.title', { name })}>
      {needsPin && (
        <>
          <PinSetup onChosen={replacePin} />
          <PillButton
            variant="text"
            label={t('handover.ownPhone', { name })}
            onPress={() => navigation.popTo('ChildSettings', { studentId })}
          />
        </>
      )}
      {error && (
        <StateMessage
          icon="alert-circle-outline"
          tone="red"
          title={t('handover.failed', { name })}
          message={describeError(error)}
          actionLabel={t('actions.retry')}
          onAction={retry}
        />
      )}
      {!needsPin && !error && <SkeletonList />}
    </ScreenLayout>
  );
}
