export default function createFakeNotificationAdapters() {
  return {};
}
