import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import IconTile from './IconTile';
import PillButton from './PillButton';

/** An empty, error or offline state: an icon, a title, one sentence and the next action. */
export default function StateMessage({ icon, tone, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} round />
      <AppText role="heading" size="heading" bold centered>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="secondaryText" centered>
          {message}
        </AppText>
      )}
      {onAction && <PillButton variant="outlined" label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 12 },
  action: { marginTop: 4, minWidth: 160 },
});
