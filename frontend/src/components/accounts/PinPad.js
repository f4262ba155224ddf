import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import FormIntro from './FormIntro';

const PIN_LENGTH = 4;
const DIGITS = [...'1234567890'];
const KEY_SIZE = 68;
const KEY_GAP = 24;

/** Takes a PIN and passes it to `onComplete`, then starts over. */
export default function PinPad({ title, message, errorMessage, onComplete }) {
  const { t } = useTranslation('accounts');
  const styles = useStyles(createStyles);
  const [enteredDigits, setEnteredDigits] = useState('');

  function handleDigit(digit) {
    const pin = enteredDigits + digit;
    const isComplete = pin.length === PIN_LENGTH;
    setEnteredDigits(isComplete ? '' : pin);
    if (isComplete) onComplete(pin);
  }

  return (
    <View style={styles.pad}>
      <FormIntro title={title} message={message} />
      <Row
        gap={20}
        accessible
        role="status"
        aria-label={t('pin.progress', { count: enteredDigits.length, length: PIN_LENGTH })}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < enteredDigits.length && styles.filledDot]} />
        ))}
      </Row>
      <AppText role="alert" aria-live="polite" size="small" color="danger" centered style={styles.error}>
        {errorMessage}
      </AppText>
      <View style={styles.keys}>
        {DIGITS.map((digit) => (
          <Touchable key={digit} onPress={() => handleDigit(digit)} style={[styles.key, styles.digitKey]}>
            <AppText size="title" maxFontSizeMultiplier={1.5}>
              {digit}
            </AppText>
          </Touchable>
        ))}
        <Touchable
          aria-label={t('pin.erase')}
          onPress={() => setEnteredDigits(enteredDigits.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={28} color="secondaryText" />
        </Touchable>
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    pad: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
    dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2, borderColor: colors.primary },
    filledDot: { backgroundColor: colors.primary },
    error: { minHeight: 20 },
    // One point wider than three keys, so that rounding to pixels cannot wrap the third.
    keys: {
      width: 3 * KEY_SIZE + 2 * KEY_GAP + 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: KEY_GAP,
      rowGap: 12,
    },
    key: { width: KEY_SIZE, height: KEY_SIZE, alignItems: 'center', justifyContent: 'center' },
    digitKey: { borderRadius: KEY_SIZE / 2, backgroundColor: colors.card, boxShadow: CARD_SHADOW },
  });
