import { StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/themeHooks';
import { extractInitials } from '../../utils/names';
import AppText from './AppText';

const TONES = ['teal', 'amber', 'blue', 'green', 'red'];

function chooseTone(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return TONES[checksum % TONES.length];
}

export default function InitialsAvatar({ name, size = 44, tone = chooseTone(name) }) {
  const { fill, text } = useColors().tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size / 2, backgroundColor: fill }]}
    >
      <AppText bold allowFontScaling={false} style={{ color: text, fontSize: size * 0.36, lineHeight: size * 0.5 }}>
        {extractInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
