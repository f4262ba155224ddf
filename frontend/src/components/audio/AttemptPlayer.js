import RecordingPlayer from './RecordingPlayer';

/** Plays an attempt, or an assignment's excerpt of one. */
export default function AttemptPlayer({ attempt: { audioMediaId, waveform, durationSec }, ...playerProps }) {
  return (
    <RecordingPlayer
      key={audioMediaId}
      mediaId={audioMediaId}
      waveform={waveform}
      durationSec={durationSec}
      {...playerProps}
    />
  );
}
