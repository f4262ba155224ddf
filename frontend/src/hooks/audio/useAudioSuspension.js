import { useEffect } from 'react';
import { suspendAudioSession } from './audioSession';

/** While `isSuspended`, nothing plays or records and the audio mode is left alone. A running recording is kept. */
export default function useAudioSuspension(isSuspended) {
  useEffect(() => (isSuspended ? suspendAudioSession() : undefined), [isSuspended]);
}
