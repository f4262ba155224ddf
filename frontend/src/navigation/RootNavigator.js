import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import useSession from '../hooks/useSession';
import { useColors } from '../styles/themeHooks';
import AccountListener from './listeners/AccountListener';
import LiveLessonProvider from './listeners/LiveLessonProvider';
import NotificationListener from './listeners/NotificationListener';
import RoleNavigator from './RoleNavigator';

export default function RootNavigator() {
  const { role } = useSession();
  const { background } = useColors();
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }), [background]);
  // The listeners navigate, which is possible only once the stack has mounted.
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <LiveLessonProvider>
        <RoleNavigator role={role ?? 'guest'} />
      </LiveLessonProvider>
      {isReady && <AccountListener />}
      {isReady && <NotificationListener />}
    </NavigationContainer>
  );
}
