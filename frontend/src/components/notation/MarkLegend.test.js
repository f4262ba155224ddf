import { render, screen } from '@testing-library/react-native';
import '../../locales/i18n';
import ThemeProvider from '../../styles/ThemeProvider';
import MarkLegend from './MarkLegend';

test.each(['Right', 'Wrong', 'Early', 'Late', 'Missed', 'Extra'])('explains the symbol for %s', (label) => {
  render(<MarkLegend />, { wrapper: ThemeProvider });

  expect(screen.getByText(label)).toBeOnTheScreen();
});
