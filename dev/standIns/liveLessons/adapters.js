export function createLiveLessonAdapters() {
  return {};
}
