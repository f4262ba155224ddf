import { useTranslation } from 'react-i18next';
import useContentEditForm from '../../hooks/library/useContentEditForm';
import DiscardGuard from '../forms/DiscardGuard';
import FormField from '../forms/FormField';
import AppText from '../ui/AppText';
import PillButton from '../ui/PillButton';
import ScreenLayout from '../ui/ScreenLayout';
import ContentDetailsFields from './ContentDetailsFields';
import RemoveContentButton from './RemoveContentButton';

export default function ContentEditForm({ content, ...layoutProps }) {
  const { t } = useTranslation('library');
  const { form, submit, isPending } = useContentEditForm(content);
  const footer = <PillButton label={t('actions.save')} loading={isPending} onPress={submit} />;
  return (
    <ScreenLayout footer={footer} offlineMessage={t('edit.offline')} {...layoutProps}>
      <AppText color="secondaryText">{t('edit.introduction')}</AppText>
      <ContentDetailsFields form={form} instrumentHint={content.feedbackEnabled && t('edit.instrumentHint')} />
      <FormField
        form={form}
        name="bpm"
        label={t('fields.bpm')}
        hint={t('fields.bpmHint')}
        icon="speedometer-outline"
        inputMode="numeric"
      />
      <RemoveContentButton content={content} icon="trash-outline" />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </ScreenLayout>
  );
}
