import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { FONT_SIZES } from '../../styles/theme';
import { useColors } from '../../styles/themeHooks';
import Icon from '../ui/Icon';
import IconAction from '../ui/IconAction';
import Panel from '../ui/Panel';

export default function SearchBox({ label, value, onChange }) {
  const { t } = useTranslation('library');
  const colors = useColors();
  return (
    <Panel style={styles.box}>
      <Icon name="search" size={20} color="secondaryText" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconAction icon="close" label={t('list.clearText')} color="secondaryText" onPress={() => onChange('')} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0, paddingRight: 4, gap: 10 },
  input: { flex: 1, minWidth: 0, minHeight: 52, fontSize: FONT_SIZES.body, outlineStyle: 'solid', outlineWidth: 0 },
});
