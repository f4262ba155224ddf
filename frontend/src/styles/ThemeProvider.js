import Ionicons from '@expo/vector-icons/Ionicons';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DARK_THEME, LIGHT_THEME } from './theme';

const PAPER_SETTINGS = { icon: ({ name, size, color }) => <Ionicons name={name} size={size} color={color} /> };

export default function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
