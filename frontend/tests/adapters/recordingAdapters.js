export default function createFakeRecordingAdapters() {
  return { getFreeDiskBytes: jest.fn(() => Infinity), openAppSettings: jest.fn() };
}
