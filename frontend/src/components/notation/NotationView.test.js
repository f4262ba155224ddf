import SCALE from '@etudio/catalog/built/notation/d-major-scale-violin.json';
import MINUET from '@etudio/catalog/built/notation/minuet-in-g-piano.json';
import ODE from '@etudio/catalog/built/notation/ode-to-joy-violin.json';
import SUSANNA from '@etudio/catalog/built/notation/oh-susanna-violin.json';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import '../../locales/i18n';
import ThemeProvider from '../../styles/ThemeProvider';
import NotationView from './NotationView';

const TEN_MINUTE_ROLL = {
  version: 1,
  kind: 'pianoRoll',
  durationSec: 600,
  notes: Array.from({ length: 4800 }, (_, index) => ({
    midi: 48 + (index % 36),
    startSec: index / 8,
    durationSec: 0.2,
  })),
};
// The first note of bar 1 of "Oh! Susanna", on each pass through the repeat.
const [FIRST_PASS_INDEX, SECOND_PASS_INDEX] = [2, 32];

const createMark = (type, noteIndex) => ({ type, noteIndex, attemptTimeSec: noteIndex });
const getStyle = (element) => StyleSheet.flatten(element.props.style);

function renderNotation(props) {
  render(<NotationView {...props} />, { wrapper: ThemeProvider });
  return (nextProps) => screen.rerender(<NotationView {...props} {...nextProps} />);
}

describe('marks', () => {
  test.each([
    ['wrongPitch', 'Bar 3: wrong note'],
    ['missed', 'Bar 3: missed note'],
    ['early', 'Bar 3: early note'],
    ['late', 'Bar 3: late note'],
  ])('labels a %s mark with its bar', (type, expectedLabel) => {
    renderNotation({ notation: SCALE, marks: [createMark(type, 8)] });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('labels a mark in bar 0 as the pickup', () => {
    renderNotation({ notation: SUSANNA, marks: [createMark('missed', 0)] });

    expect(screen.getByLabelText('Pickup: missed note')).toBeOnTheScreen();
  });

  test('colors only the glyph of a wrong note as wrong', () => {
    renderNotation({ notation: SCALE, marks: [createMark('correct', 1), createMark('wrongPitch', 2)] });

    expect(screen.getByTestId('notes-wrongPitch').props.d).toBe(SCALE.systems[0].glyphs[2].path);
  });

  test('colors a repeated note by its worse mark', () => {
    const marks = [createMark('correct', FIRST_PASS_INDEX), createMark('late', SECOND_PASS_INDEX)];
    renderNotation({ notation: SUSANNA, marks });

    expect(screen.getByTestId('notes-late')).toBeOnTheScreen();
    expect(screen.queryByTestId('notes-correct')).toBeNull();
  });

  test('puts an extra note between the notes played around it', () => {
    const marks = [createMark('late', 4), createMark('early', 5), { type: 'extra', attemptTimeSec: 4.5 }];
    renderNotation({ notation: SCALE, marks });

    const getLeft = (label) => getStyle(screen.getByLabelText(label)).left;
    expect(getLeft('Bar 2: extra note')).toBeGreaterThan(getLeft('Bar 2: late note'));
    expect(getLeft('Bar 2: extra note')).toBeLessThan(getLeft('Bar 2: early note'));
  });

  test('gives a mark a target of at least 44 points', () => {
    renderNotation({ notation: SCALE, marks: [createMark('missed', 8)], onMarkPress: jest.fn() });
    fireEvent(screen.getByTestId('notation'), 'layout', { nativeEvent: { layout: { width: 256 } } });

    const { width, height } = getStyle(screen.getByRole('button'));
    expect(Math.round(Math.min(width, height))).toBeGreaterThanOrEqual(44);
  });

  test('reports the worst error of a pressed chord', () => {
    const marks = [createMark('late', 0), createMark('wrongPitch', 1)];
    const onMarkPress = jest.fn();
    renderNotation({ notation: MINUET, marks, onMarkPress });

    fireEvent.press(screen.getByLabelText('Bar 1: wrong note, late note'));

    expect(onMarkPress).toHaveBeenCalledWith(marks[1]);
  });

  test('reports the next error of a chord that is pressed again', () => {
    const marks = [createMark('late', 0), createMark('wrongPitch', 1)];
    const onMarkPress = jest.fn();
    renderNotation({ notation: MINUET, marks, selectedMark: marks[1], onMarkPress });

    fireEvent.press(screen.getByLabelText('Bar 1: wrong note, late note'));

    expect(onMarkPress).toHaveBeenCalledWith(marks[0]);
  });
});

describe('bars', () => {
  test('reports a pressed bar', () => {
    const onBarPress = jest.fn();
    renderNotation({ notation: ODE, onBarPress });

    fireEvent.press(screen.getByLabelText('Bar 6'));

    expect(onBarPress).toHaveBeenCalledWith(6);
  });

  test('highlights a repeated bar on its second pass', () => {
    const currentTimeSec = SUSANNA.notes[SECOND_PASS_INDEX].startSec;
    renderNotation({ notation: SUSANNA, currentTimeSec, onBarPress: jest.fn() });

    expect(screen.getByTestId('playhead')).toHaveStyle({ left: getStyle(screen.getByLabelText('Bar 1')).left });
  });

  test('reports each line once as the playhead reaches it', () => {
    const onCurrentLineChange = jest.fn();
    const rerender = renderNotation({ notation: ODE, currentTimeSec: 0, onCurrentLineChange });

    rerender({ currentTimeSec: 5 });
    rerender({ currentTimeSec: 10 });

    const frames = onCurrentLineChange.mock.calls.flat();
    expect(frames.map(({ y }) => y)).toEqual([0, frames[0].height]);
  });

  test('dims the bars before a passage', () => {
    renderNotation({ notation: SCALE, passage: { barRange: { startBar: 3, endBar: 4 } }, onBarPress: jest.fn() });

    const { left } = getStyle(screen.getByLabelText('Bar 3'));
    expect(screen.getAllByTestId('outside-passage')[0]).toHaveStyle({ left: 0, width: left });
  });

  test('shades a bar darker the more often it went wrong', () => {
    const troubleSpots = [
      { bar: 1, errorRate: 0.25 },
      { bar: 2, errorRate: 0.75 },
    ];
    renderNotation({ notation: SCALE, troubleSpots });

    const getOpacity = (label) => getStyle(screen.getByLabelText(label)).opacity;
    expect(getOpacity('Bar 2: trouble spot, 75%')).toBeGreaterThan(getOpacity('Bar 1: trouble spot, 25%'));
  });
});

describe('piano roll', () => {
  test('labels a mark with its time', () => {
    renderNotation({ notation: TEN_MINUTE_ROLL, marks: [createMark('wrongPitch', 56)] });

    expect(screen.getByLabelText('0:07: wrong note')).toBeOnTheScreen();
  });

  test('mounts only one minute of ten', () => {
    renderNotation({ notation: TEN_MINUTE_ROLL });

    expect(screen.getByText('Part 1 of 10')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Music, 1:/)).toBeNull();
  });

  test('turns to the next minute', () => {
    renderNotation({ notation: TEN_MINUTE_ROLL });

    fireEvent.press(screen.getByLabelText('Later part'));

    expect(screen.getByText('1:00–2:00')).toBeOnTheScreen();
  });

  test('follows the playhead to another minute', () => {
    const rerender = renderNotation({ notation: TEN_MINUTE_ROLL, currentTimeSec: 0 });

    rerender({ currentTimeSec: 305 });

    expect(screen.getByText('5:00–6:00')).toBeOnTheScreen();
  });

  test('opens at the minute of a passage', () => {
    renderNotation({ notation: TEN_MINUTE_ROLL, passage: { timeRange: { startSec: 130, endSec: 140 } } });

    expect(screen.getByText('2:00–3:00')).toBeOnTheScreen();
  });
});
