// Import this module before any module under src/, so that its mocks apply to them.
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { callFunction } from '../src/api/clientService';
import { fetchPageAfter, watchQuery } from '../src/api/documentService';
import ToastHost from '../src/components/ui/ToastHost';
import LiveLessonProvider from '../src/navigation/listeners/LiveLessonProvider';
import RoleNavigator from '../src/navigation/RoleNavigator';
import { AdapterContext, ProfileContext } from '../src/store/contexts';
import createAppStore from '../src/store/createAppStore';
import createWriteQueue from '../src/store/queue/createWriteQueue';
import ThemeProvider from '../src/styles/ThemeProvider';
import createFakeAdapters from './adapters';
import createFakeDatabase from './fakeDatabase';
import createFakeFiles from './fakeFiles';
import { STUDIO_RECORDS, USER_IDS } from './records';

jest.mock('../src/api/clientService', () => ({ callFunction: jest.fn() }));
jest.mock('../src/api/documentService', () => ({
  ...jest.requireActual('../src/api/documentService'),
  watchQuery: jest.fn(),
  fetchPageAfter: jest.fn(),
}));

export { callFunction, watchQuery };

/** The session's write queue is never started, so a test finds what a screen queued in `store.getState().queue`. */
function createFakeSession(role, { isOnline, state, mediaJson }) {
  const store = createAppStore({ connection: { isConnected: isOnline, isReachable: true }, ...state });
  return {
    userId: USER_IDS[role] ?? null,
    role: role === 'guest' ? null : role,
    client: {},
    store,
    files: { ...createFakeFiles(), readText: async (uri) => JSON.stringify(mediaJson[uri]) },
    mediaStore: { upload: jest.fn(), getUrl: jest.fn(), remove: jest.fn() },
    mediaCache: { getUri: jest.fn(async (mediaId) => mediaId), pinMedia: jest.fn() },
    writeQueue: createWriteQueue({ store, saveEntries: async () => {} }),
  };
}

/**
 * Renders the route `name` above the home screen, in the real stack of `role`.
 * `records` replaces collections of STUDIO_RECORDS, `mediaJson` gives JSON files by media id, `state` is Redux state, and
 * `sibling` is rendered beside the stack.
 */
export async function renderScreen(role, name, options = {}) {
  const { params, records, mediaJson = {}, isOnline = true, state, profiles, sibling } = options;
  const database = createFakeDatabase({ ...STUDIO_RECORDS, ...records });
  watchQuery.mockImplementation(options.watchQuery ?? database.watchQuery);
  fetchPageAfter.mockImplementation(database.fetchPageAfter);

  const session = createFakeSession(role, { isOnline, state, mediaJson });
  const adapters = { ...createFakeAdapters(), files: session.files, ...options.adapters };
  const profileContext = {
    session,
    profiles: profiles ?? [{ userId: session.userId, role }],
    openProfile: jest.fn(),
    removeProfile: jest.fn(),
  };
  const navigation = createNavigationContainerRef();
  const routes = name === 'Home' ? [{ name }] : [{ name: 'Home' }, { name, params }];

  await renderAsync(
    <ThemeProvider>
      <AdapterContext value={adapters}>
        <ProfileContext value={profileContext}>
          <Provider store={session.store}>
            <NavigationContainer ref={navigation} initialState={{ routes }}>
              <LiveLessonProvider>
                <RoleNavigator role={role} />
              </LiveLessonProvider>
              {sibling}
            </NavigationContainer>
            <ToastHost />
          </Provider>
        </ProfileContext>
      </AdapterContext>
    </ThemeProvider>,
  );
  return { ...profileContext, adapters, database, navigation };
}
