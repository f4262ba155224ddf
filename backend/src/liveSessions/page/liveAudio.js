// One side of a live lesson's audio. It runs in a hidden WebView and exchanges JSON messages with the app, which
// relays signals to the other phone. docs/live-lessons.md lists the messages.

// With `stereo=1`, libwebrtc's Opus encoder uses its music mode instead of its speech mode.
const OPUS_PARAMETERS = 'minptime=10;useinbandfec=1;usedtx=0;stereo=1;maxaveragebitrate=128000';
const NEGOTIATION_TIMEOUT_MS = 10_000;

let connection;
let sender;
let isCaller;
let settings;
// Counts the caller's offers, so that a late reply to an abandoned offer is ignored.
let negotiationIndex = 0;
let negotiationTimer;
let taskQueue = Promise.resolve();

function postToApp(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function reportState(state) {
  postToApp({ type: 'state', state });
}

function sendSignal(signal) {
  postToApp({ type: 'signal', signal: { ...signal, negotiationIndex } });
}

/** Runs `task` after every earlier one. A failure, such as an unavailable microphone, ends the audio. */
function enqueueTask(task) {
  taskQueue = taskQueue.then(task).catch((error) => {
    console.error(error);
    reportState('ended');
  });
}

async function openMicrophone() {
  // Noise suppression and gain control fade sustained notes and flatten dynamics.
  const audio = { echoCancellation: !settings.hasHeadphones, noiseSuppression: false, autoGainControl: false };
  const [track] = (await navigator.mediaDevices.getUserMedia({ audio })).getAudioTracks();
  track.contentHint = 'music';
  track.enabled = !settings.isMuted;
  // A track ends when its device is unplugged.
  track.onended = () => enqueueTask(reopenMicrophone);
  return track;
}

async function reopenMicrophone() {
  // Echo cancellation cannot change while the device is open.
  sender.track.stop();
  await sender.replaceTrack(await openMicrophone());
}

/** An encoder takes its settings from the remote description. */
function applyRemoteDescription({ type, sdp }) {
  const [, payloadType] = sdp.match(/a=rtpmap:(\d+) opus\//i);
  const prefix = `a=fmtp:${payloadType} `;
  const musicSdp = sdp.replace(new RegExp(`${prefix}.*`), `${prefix}${OPUS_PARAMETERS}`);
  return connection.setRemoteDescription({ type, sdp: musicSdp });
}

async function sendDescription(description) {
  await connection.setLocalDescription(description);
  sendSignal({ type: description.type, sdp: description.sdp });
}

/** Offers new network routes, and again after each timeout until the audio connects. Only the caller offers. */
async function sendOffer() {
  if (connection.connectionState === 'connected') return;
  clearTimeout(negotiationTimer);
  negotiationTimer = setTimeout(enqueueTask, NEGOTIATION_TIMEOUT_MS, sendOffer);
  const offer = await connection.createOffer({ iceRestart: true });
  negotiationIndex += 1;
  await sendDescription(offer);
}

async function answerOffer(offer) {
  await applyRemoteDescription(offer);
  negotiationIndex = offer.negotiationIndex;
  await sendDescription(await connection.createAnswer());
}

async function receiveSignal({ signal }) {
  if (signal.type === 'joined') return sendOffer();
  if (signal.type === 'offer') return answerOffer(signal);
  if (signal.negotiationIndex !== negotiationIndex) return undefined;
  if (signal.type === 'answer') return applyRemoteDescription(signal);
  // One unusable candidate must not end a call that another can carry.
  return connection.addIceCandidate(signal.candidate).catch(console.warn);
}

function handleConnectionStateChange() {
  if (connection.connectionState === 'connected') {
    reportState('connected');
  } else if (['disconnected', 'failed'].includes(connection.connectionState)) {
    reportState('dropped');
    if (isCaller) enqueueTask(sendOffer);
  }
}

async function joinRoom(message) {
  const { iceServers, iceTransportPolicy } = message.room;
  isCaller = message.isCaller;
  settings = message.settings;
  connection = new RTCPeerConnection({ iceServers, iceTransportPolicy });
  connection.onconnectionstatechange = handleConnectionStateChange;
  connection.onicecandidate = ({ candidate }) => candidate && sendSignal({ type: 'candidate', candidate });
  connection.ontrack = ({ track }) => {
    document.querySelector('audio').srcObject = new MediaStream([track]);
  };
  sender = connection.addTrack(await openMicrophone());
  if (!isCaller) sendSignal({ type: 'joined' });
}

async function applySettings(message) {
  const hadHeadphones = settings.hasHeadphones;
  settings = message.settings;
  sender.track.enabled = !settings.isMuted;
  if (settings.hasHeadphones !== hadHeadphones) await reopenMicrophone();
}

const HANDLERS_BY_TYPE = { join: joinRoom, settings: applySettings, signal: receiveSignal };

function handleAppMessage({ data }) {
  const message = JSON.parse(data);
  enqueueTask(() => HANDLERS_BY_TYPE[message.type](message));
}

// Outside the app this throws, so the page never listens to another website.
postToApp({ type: 'ready' });
// iOS dispatches the app's messages on `window` and Android on `document`; a capturing listener receives both.
window.addEventListener('message', handleAppMessage, { capture: true });
