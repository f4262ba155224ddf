import ActiveCall from '../../components/live/ActiveCall';
import CallOutcome from '../../components/live/CallOutcome';
import CallWindow from '../../components/live/CallWindow';
import IncomingCall from '../../components/live/IncomingCall';
import useAudioSuspension from '../../hooks/audio/useAudioSuspension';
import useCallSession from '../../hooks/live/useCallSession';

/** One live lesson, above the stack. It is not a route, so no gesture, link or notification can end it. */
export default function CallScreen({ call, onClose }) {
  const { session, peerName, endReason, endCall } = useCallSession(call.session);
  const { room } = call;
  useAudioSuspension(true);

  function handleHangUp() {
    endCall('hungUp');
    if (session.state === 'ringing' || !room) onClose();
  }

  function handleBack() {
    if (endReason) onClose();
  }

  function renderContent() {
    if (endReason)
      return (
        <CallOutcome session={session} peerName={peerName} outcome={room ? endReason : 'missed'} onClose={onClose} />
      );
    if (!room) return <IncomingCall session={session} peerName={peerName} onDecline={handleHangUp} onClose={onClose} />;
    return <ActiveCall session={session} room={room} peerName={peerName} onHangUp={handleHangUp} onFailure={endCall} />;
  }

  return <CallWindow onBack={handleBack}>{renderContent()}</CallWindow>;
}
