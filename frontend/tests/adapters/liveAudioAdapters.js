import { View } from 'react-native';

/** A test reports a state with `fireEvent(screen.getByTestId('live-audio'), 'stateChange', 'connected')`. */
export default function createFakeLiveAudioAdapters() {
  return { LiveAudio: (props) => <View testID="live-audio" {...props} /> };
}
