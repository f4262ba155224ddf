import { screen, userEvent } from '@testing-library/react-native';
import { createFakeNotifications } from '../../../tests/adapters/notificationAdapters';
import { renderScreen } from '../../../tests/renderScreen';

function renderWithPermission(routeName, permission) {
  return renderScreen('parent', routeName, { adapters: { notifications: createFakeNotifications({ permission }) } });
}

function pressControl(role, name) {
  return userEvent.press(screen.getByRole(role, { name }));
}

test.each([
  ['teacher', 2],
  ['student', 5],
  ['parent', 6],
])('shows a %s the %i kinds that they receive', async (role, expectedCount) => {
  await renderScreen(role, 'NotificationSettings');

  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(expectedCount);
});

test('turns a kind off at once while offline', async () => {
  await renderScreen('parent', 'NotificationSettings', { isOnline: false });

  await pressControl('switch', 'Messages');

  expect(screen.getByRole('switch', { name: 'Messages' })).not.toBeChecked();
});

test('builds each queued change on the unsent ones before it', async () => {
  const { session } = await renderScreen('parent', 'NotificationSettings');

  for (const name of ['Messages', 'Goals met', 'Due tomorrow', 'Messages']) await pressControl('switch', name);

  expect(session.store.getState().queue.at(-1)).toMatchObject({
    kind: 'userUpdate',
    payload: { preferences: { mutedNotificationKinds: ['goalMet', 'dueTomorrow'] } },
  });
});

test("links to the phone's settings when the permission is blocked", async () => {
  const { adapters } = await renderWithPermission('NotificationSettings', 'blocked');

  await pressControl('button', 'Open settings');

  expect(adapters.openAppSettings).toHaveBeenCalled();
});

test('explains that Expo Go has no alerts', async () => {
  await renderWithPermission('NotificationSettings', 'unavailable');

  expect(screen.getByText(/need the installed Etudio app/)).toBeOnTheScreen();
});

describe("the home's prompt", () => {
  test('asks for permission only when the user agrees', async () => {
    const { adapters } = await renderWithPermission('Home', 'requestable');
    expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();

    await pressControl('button', 'Turn on alerts');

    expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test.each(['Turn on alerts', 'Not now'])('disappears after "%s"', async (buttonName) => {
    await renderWithPermission('Home', 'requestable');

    await pressControl('button', buttonName);

    expect(screen.queryByRole('button', { name: 'Turn on alerts' })).toBeNull();
  });
});
