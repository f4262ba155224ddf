import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FONT_SIZES } from '../../../styles/theme';
import FormField from '../../forms/FormField';
import SubmitScreenLayout from '../../forms/SubmitScreenLayout';
import NoticeBanner from '../../ui/NoticeBanner';
import Panel from '../../ui/Panel';
import FormIntro from '../FormIntro';

export default function CodeStep({ codeForm }) {
  const { t } = useTranslation('accounts');
  return (
    <SubmitScreenLayout title={t('code.title')} submitLabel={t('code.submit')} submission={codeForm}>
      <FormIntro icon="mail-open-outline" title={t('code.heading')} message={t('code.intro')} />
      <Panel>
        <FormField
          form={codeForm.form}
          name="code"
          label={t('code.label')}
          hint={t('code.hint')}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={codeForm.submit}
          style={styles.code}
        />
      </Panel>
      <NoticeBanner icon="help-circle-outline" message={t('code.missing')} />
    </SubmitScreenLayout>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: FONT_SIZES.title, fontWeight: '700', letterSpacing: 3, textAlign: 'center' },
});
