export default function createFakeLibraryAdapters() {
  return {};
}
