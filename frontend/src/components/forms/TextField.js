import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { FONT_SIZES } from '../../styles/theme';
import { useColors, useStyles } from '../../styles/themeHooks';
import Icon from '../ui/Icon';
import IconAction from '../ui/IconAction';
import FieldFrame, { createFieldBoxStyles } from './FieldFrame';

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

export const EMAIL_INPUT_PROPS = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'email',
  ...VERBATIM_INPUT_PROPS,
};

/** A labeled text input. `secret` hides the text and adds a button that shows it. Other props go to TextInput. */
export default function TextField({
  label,
  hint,
  error,
  icon,
  secret = false,
  onChange,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const boxStyles = useStyles(createFieldBoxStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, Boolean(error) && boxStyles.invalid]}>
        {icon && <Icon name={icon} size={20} color="secondaryText" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={2}
          secureTextEntry={secret && !isRevealed}
          {...(secret && VERBATIM_INPUT_PROPS)}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }, style]}
          {...inputProps}
        />
        {secret && (
          <View style={styles.reveal}>
            <IconAction
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? t('forms.hideText') : t('forms.showText')}
              color="secondaryText"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    fontSize: FONT_SIZES.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 80, maxHeight: 160, textAlignVertical: 'top' },
  reveal: { marginRight: -10 },
});
