import { MAX_MESSAGE_LENGTH } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import useMessageDraft from '../../hooks/messages/useMessageDraft';
import { FONT_SIZES, MIN_TARGET_SIZE } from '../../styles/theme';
import { useColors, useStyles } from '../../styles/themeHooks';
import IconAction from '../ui/IconAction';
import NoticeBanner from '../ui/NoticeBanner';

/** The field has no `maxLength`, which would silently cut a pasted text. */
export default function MessageComposer({ threadId, onSend }) {
  const { t } = useTranslation('messages');
  const colors = useColors();
  const styles = useStyles(createStyles);
  const [draft, setDraft] = useMessageDraft(threadId);
  const text = draft.trim();
  // Like `size()` in the security rules, `length` counts UTF-16 code units.
  const excessLength = text.length - MAX_MESSAGE_LENGTH;

  function handleSend() {
    onSend(text);
    setDraft('');
  }

  return (
    <>
      {excessLength > 0 && <NoticeBanner tone="red" message={t('composer.tooLong', { count: excessLength })} />}
      <View style={styles.composer}>
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.label')}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={2}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconAction
          icon="send"
          label={t('composer.send')}
          fill="primary"
          color="onPrimary"
          disabled={text === '' || excessLength > 0}
          onPress={handleSend}
        />
      </View>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    composer: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    input: {
      flex: 1,
      minHeight: MIN_TARGET_SIZE,
      maxHeight: 124,
      borderRadius: MIN_TARGET_SIZE / 2,
      paddingHorizontal: 16,
      paddingTop: 12,
      paddingBottom: 12,
      backgroundColor: colors.background,
      color: colors.text,
      fontSize: FONT_SIZES.body,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
