export default function createFakeAccountAdapters() {
  return {};
}
