import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { Provider } from 'react-redux';
import { ProfileContext } from './contexts';
import createProfileManager from './createProfileManager';

/** Provides the open session and its Redux store. Its children mount again when another profile opens. */
export default function ProfileProvider({ adapters, children }) {
  const [manager] = useState(() => createProfileManager(adapters));
  const { profiles, session, error } = useSyncExternalStore(manager.subscribe, manager.getSnapshot);
  const { openProfile, removeProfile } = manager;
  const value = useMemo(
    () => ({ profiles, session, openProfile, removeProfile }),
    [profiles, session, openProfile, removeProfile],
  );

  useEffect(() => {
    manager.start();
    return () => {
      manager.stop();
    };
  }, [manager]);

  if (error) throw error;
  if (!session) return null;
  return (
    <ProfileContext value={value}>
      <Provider key={session.userId} store={session.store}>
        {children}
      </Provider>
    </ProfileContext>
  );
}
