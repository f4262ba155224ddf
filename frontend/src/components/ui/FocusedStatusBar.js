import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Sets the status bar's `style` only while its screen is on top, because a stack keeps earlier screens mounted. */
export default function FocusedStatusBar({ style }) {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
