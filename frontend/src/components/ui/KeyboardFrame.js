import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps its children above the keyboard. They end with the bottom inset, which the keyboard may cover. */
export default function KeyboardFrame(props) {
  const insets = useSafeAreaInsets();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} {...props} />;
}
