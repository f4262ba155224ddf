import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText';
import IconTile from '../ui/IconTile';
import InitialsAvatar from '../ui/InitialsAvatar';

const PICTURE_SIZE = 64;

/** A centered heading and sentence, under an `icon` or the initials of `personName` when one is given. */
export default function FormIntro({ icon, personName, title, message }) {
  return (
    <View style={styles.intro}>
      {icon && <IconTile icon={icon} size={PICTURE_SIZE} round />}
      {Boolean(personName) && <InitialsAvatar name={personName} size={PICTURE_SIZE} tone="teal" />}
      <AppText role="heading" size="title" bold centered maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText color="secondaryText" centered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: 8, padding: 8 },
});
