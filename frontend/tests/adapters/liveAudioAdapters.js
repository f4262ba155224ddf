export default function createFakeLiveAudioAdapters() {
  return {};
}
