export function createMailAdapters() {
  return {};
}
