import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import MeterBar from '../../components/charts/MeterBar';
import DiscardGuard from '../../components/forms/DiscardGuard';
import FormField from '../../components/forms/FormField';
import SwitchField from '../../components/forms/SwitchField';
import ContentDetailsFields from '../../components/library/ContentDetailsFields';
import UploadFileFields from '../../components/library/UploadFileFields';
import ErrorBanner from '../../components/ui/ErrorBanner';
import Panel from '../../components/ui/Panel';
import PillButton from '../../components/ui/PillButton';
import Row from '../../components/ui/Row';
import ScreenLayout from '../../components/ui/ScreenLayout';
import useContentUpload from '../../hooks/library/useContentUpload';

export default function UploadContentScreen() {
  const { t } = useTranslation('library');
  const scrollRef = useRef(null);
  const { form, submit, isPending, error, progress } = useContentUpload();
  const { errors, isDirty } = form.formState;
  const fileErrorReason = (errors.pdf ?? errors.audio)?.message;

  useEffect(() => {
    if (fileErrorReason) scrollRef.current.scrollTo({ y: 0 });
  }, [fileErrorReason]);

  function handleSubmit() {
    Keyboard.dismiss();
    return submit();
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      {isPending && (
        <Row>
          <MeterBar
            label={progress < 1 ? t('upload.uploading') : t('upload.checking')}
            valueText={t('upload.percent', { percent: Math.floor(100 * progress) })}
            fraction={progress}
          />
        </Row>
      )}
      <PillButton icon="cloud-upload-outline" label={t('upload.submit')} loading={isPending} onPress={handleSubmit} />
    </>
  );
  return (
    <ScreenLayout
      title={t('upload.title')}
      closable
      scrollRef={scrollRef}
      offlineMessage={t('upload.offline')}
      footer={footer}
    >
      <View style={[styles.fields, isPending && styles.locked]}>
        <UploadFileFields form={form} />
        <ContentDetailsFields form={form} />
        <Panel>
          <FormField
            form={form}
            name="feedbackEnabled"
            component={SwitchField}
            label={t('upload.feedback')}
            hint={t('upload.feedbackHint')}
          />
        </Panel>
      </View>
      <DiscardGuard hasChanges={isDirty} message={isPending ? t('upload.leave') : undefined} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
  locked: { opacity: 0.6, pointerEvents: 'none' },
});
