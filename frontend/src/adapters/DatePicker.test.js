import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../locales/i18n';
import ThemeProvider from '../styles/ThemeProvider';
import DatePicker from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

test('confirms the chosen day as a calendar date', () => {
  const onConfirm = jest.fn();
  render(<DatePicker title="Due" value="2027-01-15" onConfirm={onConfirm} />, { wrapper: ThemeProvider });

  act(() => screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, new Date(2027, 0, 20, 23, 30)));
  // Android's dialog has its own OK button.
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('2027-01-20');
});
