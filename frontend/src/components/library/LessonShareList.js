import { useTranslation } from 'react-i18next';
import useLessonShares from '../../hooks/library/useLessonShares';
import useShareRemoval from '../../hooks/library/useShareRemoval';
import { formatFullDate } from '../../utils/dates';
import ConfirmDialog from '../ui/ConfirmDialog';
import IconAction from '../ui/IconAction';
import InitialsAvatar from '../ui/InitialsAvatar';
import ListRow from '../ui/ListRow';
import PanelGroup from '../ui/PanelGroup';
import QueryView from '../ui/QueryView';
import SectionHeading from '../ui/SectionHeading';
import StateMessage from '../ui/StateMessage';

function LessonShareRow({ share }) {
  const { t } = useTranslation('library');
  const { openDialog, dialogProps } = useShareRemoval(share);
  const name = share.toTeacherName;
  return (
    <>
      <ListRow
        leading={<InitialsAvatar name={name} />}
        title={name}
        subtitle={t('share.since', { date: formatFullDate(share.sharedAt) })}
        trailing={
          <IconAction icon="close" color="secondaryText" label={t('share.stopWith', { name })} onPress={openDialog} />
        }
      />
      <ConfirmDialog
        destructive
        title={t('share.stopTitle')}
        message={t('share.stopMessage', { name })}
        confirmLabel={t('share.stop')}
        {...dialogProps}
      />
    </>
  );
}

/** The teachers with whom a lesson is shared. */
export default function LessonShareList({ contentId }) {
  const { t } = useTranslation('library');
  const query = useLessonShares(contentId);

  function renderShares(shares) {
    if (shares.length === 0) {
      return <StateMessage icon="people-outline" title={t('share.emptyTitle')} message={t('share.empty')} />;
    }
    return (
      <>
        <SectionHeading title={t('share.sharedWith')} />
        <PanelGroup>
          {shares.map((share) => (
            <LessonShareRow key={share.id} share={share} />
          ))}
        </PanelGroup>
      </>
    );
  }

  return <QueryView queries={[query]}>{renderShares}</QueryView>;
}
