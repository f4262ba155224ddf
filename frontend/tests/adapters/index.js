import createFakeAccountAdapters from './accountAdapters';
import createFakeBillingAdapters from './billingAdapters';
import createFakeLibraryAdapters from './libraryAdapters';
import createFakeLiveAudioAdapters from './liveAudioAdapters';
import createFakeNotificationAdapters from './notificationAdapters';
import createFakeRecordingAdapters from './recordingAdapters';

export default function createFakeAdapters() {
  return {
    ...createFakeAccountAdapters(),
    ...createFakeBillingAdapters(),
    ...createFakeLibraryAdapters(),
    ...createFakeLiveAudioAdapters(),
    ...createFakeNotificationAdapters(),
    ...createFakeRecordingAdapters(),
  };
}
