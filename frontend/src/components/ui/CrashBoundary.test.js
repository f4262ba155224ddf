import { renderAsync, screen } from '@testing-library/react-native';
import { pressButton } from '../../../tests/userActions';
import '../../locales/i18n';
import ThemeProvider from '../../styles/ThemeProvider';
import AppText from './AppText';
import CrashBoundary from './CrashBoundary';

test('shows its children again after a render error and "Back to home"', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Screen() {
    if (isBroken) throw new Error('render failed');
    return <AppText>Home</AppText>;
  }
  await renderAsync(
    <CrashBoundary>
      <Screen />
    </CrashBoundary>,
    { wrapper: ThemeProvider },
  );
  isBroken = false;

  await pressButton('Back to home');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
