import { useTranslation } from 'react-i18next';
import useSignOut from '../../hooks/accounts/useSignOut';
import useCurrentUser from '../../hooks/useCurrentUser';
import ConfirmDialog from '../ui/ConfirmDialog';
import NoticeBanner from '../ui/NoticeBanner';
import ActionRow from './ActionRow';

function getMessageKey(user) {
  if (user?.role === 'parent') return 'signOut.parentMessage';
  return user?.email === null ? 'signOut.childMessage' : 'signOut.message';
}

export default function SignOutRow() {
  const { t } = useTranslation('accounts');
  const { data: user } = useCurrentUser();
  const { openDialog, dialogProps, recordingCount, otherWriteCount } = useSignOut();
  return (
    <>
      <ActionRow icon="log-out-outline" title={t('signOut.action')} onPress={openDialog} />
      <ConfirmDialog
        title={t('signOut.title')}
        message={t(getMessageKey(user))}
        confirmLabel={t('signOut.confirm')}
        destructive
        {...dialogProps}
      >
        {recordingCount > 0 && (
          <NoticeBanner tone="amber" message={t('signOut.recordings', { count: recordingCount })} />
        )}
        {otherWriteCount > 0 && <NoticeBanner tone="amber" message={t('signOut.writes', { count: otherWriteCount })} />}
      </ConfirmDialog>
    </>
  );
}
