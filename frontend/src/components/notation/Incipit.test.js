import { render, screen } from '@testing-library/react-native';
import ThemeProvider from '../../styles/ThemeProvider';
import Incipit from './Incipit';

test('keeps the proportions of the engraving', () => {
  const incipit = { version: 1, kind: 'incipit', width: 8000, height: 1600, paths: ['M0 0h8000v13h-8000z'] };
  render(<Incipit incipit={incipit} />, { wrapper: ThemeProvider });

  expect(screen.getByTestId('incipit', { includeHiddenElements: true })).toHaveStyle({ aspectRatio: 5 });
});
