import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './src/components/ui/CrashBoundary';
import ToastHost from './src/components/ui/ToastHost';
import useAbandonedRecordingCleanup from './src/hooks/audio/useAbandonedRecordingCleanup';
import i18n from './src/locales/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import { AdapterContext } from './src/store/contexts';
import ProfileProvider from './src/store/ProfileProvider';
import ThemeProvider from './src/styles/ThemeProvider';

export default function App({ adapters }) {
  useAbandonedRecordingCleanup(adapters.files);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <StatusBar style="auto" />
            <CrashBoundary>
              <AdapterContext value={adapters}>
                <ProfileProvider adapters={adapters}>
                  <RootNavigator />
                  <ToastHost />
                </ProfileProvider>
              </AdapterContext>
            </CrashBoundary>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
