import { Button, StyleSheet, View } from 'react-native';

const STATES = ['connected', 'dropped', 'ended'];

/** Returns a LiveAudio with no sound, and a button that reports each state. */
export default function createFakeLiveAudio() {
  return function FakeLiveAudio({ onStateChange }) {
    return (
      <View testID="fake-live-audio" style={styles.buttons}>
        {STATES.map((state) => (
          <Button key={state} title={state} onPress={() => onStateChange(state)} />
        ))}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    top: 80,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 8,
    backgroundColor: 'white',
  },
});
