import { useTranslation } from 'react-i18next';
import useDraftForm from '../../hooks/library/useDraftForm';
import useConfirmedAction from '../../hooks/useConfirmedAction';
import RecordingPlayer from '../audio/RecordingPlayer';
import DiscardGuard from '../forms/DiscardGuard';
import ConfirmDialog from '../ui/ConfirmDialog';
import ErrorBanner from '../ui/ErrorBanner';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import PillButton from '../ui/PillButton';
import ScreenLayout from '../ui/ScreenLayout';
import ContentDetailsFields from './ContentDetailsFields';

/** The second step of an audio-only assignment: hear the `draft`, name it and save it. Other props go to ScreenLayout. */
export default function DraftForm({ draft, onDelete, ...layoutProps }) {
  const { t } = useTranslation('library');
  const { form, submit, isPending, error } = useDraftForm(draft);
  const deletion = useConfirmedAction(onDelete);

  const footer = (
    <>
      <ErrorBanner error={error} />
      <PillButton icon="checkmark" label={t('record.save')} loading={isPending} onPress={submit} />
    </>
  );
  return (
    <ScreenLayout footer={footer} {...layoutProps}>
      <Panel>
        <ListRow
          leading={<IconTile icon="mic-outline" tone="blue" />}
          title={t('origins.audioOnly')}
          subtitle={t('record.kept')}
        />
        <RecordingPlayer mediaId={draft.referenceMediaId} durationSec={draft.durationSec} label={t('record.player')} />
        <PillButton variant="outlined" icon="refresh" label={t('record.again')} onPress={deletion.openDialog} />
      </Panel>
      <ContentDetailsFields form={form} />
      <ConfirmDialog
        destructive
        title={t('record.againTitle')}
        message={t('record.againMessage')}
        confirmLabel={t('record.againConfirm')}
        {...deletion.dialogProps}
      />
      <DiscardGuard hasChanges={form.formState.isDirty} message={t('record.leave')} />
    </ScreenLayout>
  );
}
