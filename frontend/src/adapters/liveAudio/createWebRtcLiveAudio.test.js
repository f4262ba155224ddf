import { fireEvent, render, screen } from '@testing-library/react-native';
import createFakeLibraryAdapters from '../../../tests/adapters/libraryAdapters';
import { ROOM } from '../../../tests/liveRecords';
import createWebRtcLiveAudio from './createWebRtcLiveAudio';

const { WebView, postWebViewMessage } = createFakeLibraryAdapters();
const LiveAudio = createWebRtcLiveAudio(WebView);
const stopWatching = jest.fn();
const signaling = { sendSignal: jest.fn(async () => {}), watchSignals: jest.fn(() => stopWatching) };
const onStateChange = jest.fn();
const PROPS = { room: ROOM, isCaller: true, signaling, isMuted: false, hasHeadphones: false, onStateChange };

const getWebView = () => screen.getByTestId('live-audio', { includeHiddenElements: true });
const postFromPage = (message) =>
  fireEvent(getWebView(), 'message', { nativeEvent: { data: JSON.stringify(message) } });
const listMessagesToPage = () => postWebViewMessage.mock.calls.map(([data]) => JSON.parse(data));

beforeEach(() => {
  render(<LiveAudio {...PROPS} />);
});

test("loads the room's page with access to the microphone and autoplay", () => {
  expect(getWebView().props).toMatchObject({
    source: { uri: ROOM.pageUrl },
    mediaCapturePermissionGrantType: 'grantIfSameHostElseDeny',
    mediaPlaybackRequiresUserAction: false,
  });
});

test('reads no signal before the page can receive it', () => {
  expect(signaling.watchSignals).not.toHaveBeenCalled();
});

test('joins muted when Mute was pressed while the page loaded', () => {
  screen.rerender(<LiveAudio {...PROPS} isMuted />);

  postFromPage({ type: 'ready' });

  expect(listMessagesToPage()[0]).toEqual({
    type: 'join',
    room: ROOM,
    isCaller: true,
    settings: { isMuted: true, hasHeadphones: false },
  });
});

test.each(['error', 'httpError', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports ended on the WebView event %s',
  (eventName) => {
    fireEvent(getWebView(), eventName);

    expect(onStateChange).toHaveBeenCalledWith('ended');
  },
);

describe('once the page is ready', () => {
  beforeEach(() => postFromPage({ type: 'ready' }));

  test('posts changed settings', () => {
    screen.rerender(<LiveAudio {...PROPS} hasHeadphones />);

    expect(listMessagesToPage().at(-1)).toEqual({
      type: 'settings',
      settings: { isMuted: false, hasHeadphones: true },
    });
  });

  test("sends the page's signal to the peer", () => {
    postFromPage({ type: 'signal', signal: { type: 'offer' } });

    expect(signaling.sendSignal).toHaveBeenCalledWith({ type: 'offer' });
  });

  test("posts the peer's signal to the page", () => {
    signaling.watchSignals.mock.lastCall[0].onSignal({ type: 'answer' });

    expect(listMessagesToPage().at(-1)).toEqual({ type: 'signal', signal: { type: 'answer' } });
  });

  test("reports the page's state", () => {
    postFromPage({ type: 'state', state: 'dropped' });

    expect(onStateChange).toHaveBeenCalledWith('dropped');
  });

  test('stops reading signals when it unmounts', () => {
    screen.unmount();

    expect(stopWatching).toHaveBeenCalledTimes(1);
  });
});
