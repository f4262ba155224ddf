export function createPushAdapters() {
  return {};
}
