import { useTranslation } from 'react-i18next';
import PaidActionError from '../billing/PaidActionError';
import PillButton from '../ui/PillButton';
import ScreenLayout from '../ui/ScreenLayout';

/** A ScreenLayout for a form that needs the network. `submission` is `{ submit, isPending, error }`. */
export default function SubmitScreenLayout({ submitLabel, submitIcon, submission, ...layoutProps }) {
  const { t } = useTranslation('accounts');
  const footer = (
    <>
      <PaidActionError error={submission.error} />
      <PillButton label={submitLabel} icon={submitIcon} loading={submission.isPending} onPress={submission.submit} />
    </>
  );
  return <ScreenLayout offlineMessage={t('offline')} footer={footer} {...layoutProps} />;
}
