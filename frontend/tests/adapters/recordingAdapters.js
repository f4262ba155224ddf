export default function createFakeRecordingAdapters() {
  return {};
}
