import { RecordingPresets } from 'expo-audio';

const AAC_PRESET = RecordingPresets.HIGH_QUALITY;

/** Mono AAC at 44.1 kHz. */
export const RECORDING_OPTIONS = {
  ...AAC_PRESET,
  numberOfChannels: 1,
  isMeteringEnabled: true,
  // The system can purge the default, the cache directory.
  directory: 'document',
  // This source applies no gain control or noise reduction, which would fade sustained notes.
  android: { ...AAC_PRESET.android, audioSource: 'voice_recognition' },
};
