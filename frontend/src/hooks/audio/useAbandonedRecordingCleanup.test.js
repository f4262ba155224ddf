import { renderHookAsync } from '@testing-library/react-native';
import { Platform } from 'react-native';
import createFakeFiles from '../../../tests/fakeFiles';
import useAbandonedRecordingCleanup from './useAbandonedRecordingCleanup';

async function findUriAfterLaunch(path) {
  const files = createFakeFiles();
  await files.moveToPath('file:///recording.m4a', path);
  await renderHookAsync(() => useAbandonedRecordingCleanup(files));
  return files.findUri(path);
}

test("deletes a file that was left in the recorder's directory", async () => {
  const path = Platform.select({ ios: 'ExpoAudio/recording-1.m4a', android: 'Audio/recording-1.m4a' });

  expect(await findUriAfterLaunch(path)).toBeNull();
});

test('keeps a queued recording', async () => {
  expect(await findUriAfterLaunch('profiles/student-1/recordings/attempt-1.m4a')).not.toBeNull();
});
