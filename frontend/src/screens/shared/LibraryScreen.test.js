import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../tests/renderScreen';
import { buildContent } from '../../../tests/homeworkRecords';
import { buildSharedLesson, buildUpload } from '../../../tests/libraryRecords';
import { chooseOption, fillField, pressButton } from '../../../tests/userActions';

const CONTENTS = [
  buildContent(),
  buildContent({ id: 'content-2', title: 'Für Elise', instrument: 'piano', level: 3 }),
  buildUpload({ createdAt: 2 }),
  buildUpload({ id: 'upload-2', title: 'Old piece', archived: true }),
  buildSharedLesson(),
];

function renderLibrary(role, options) {
  return renderScreen(role, 'Library', { records: { content: CONTENTS }, ...options });
}

function listCardLabels() {
  return screen.queryAllByLabelText(/, (Violin|Piano)$/).map((card) => card.props.accessibilityLabel);
}

async function searchFor(text) {
  await fillField('Search title or composer', text);
  await act(() => jest.advanceTimersByTimeAsync(150));
}

test("lists a teacher's own, shared and publisher content", async () => {
  await renderLibrary('teacher');

  const expected = ['Recital piece, Violin', 'Bow study, Violin', 'Ode to Joy, Violin', 'Für Elise, Piano'];
  expect(listCardLabels()).toEqual(expected);
});

test("starts a student's library on the publisher pieces for their instrument", async () => {
  await renderLibrary('student');

  expect(listCardLabels()).toEqual(['Ode to Joy, Violin']);
  expect(screen.queryByRole('button', { name: 'Upload' })).toBeNull();
});

test('lets a student clear the instrument filter', async () => {
  await renderLibrary('student');

  await pressButton('Clear filter: Violin');

  expect(listCardLabels()).toEqual(['Ode to Joy, Violin', 'Für Elise, Piano']);
});

test('does not search before the debounce interval', async () => {
  await renderLibrary('teacher');

  await fillField('Search title or composer', 'fur');

  expect(listCardLabels()).toHaveLength(4);
});

test('searches without regard to case and accents', async () => {
  await renderLibrary('teacher');

  await searchFor('FUR');

  expect(listCardLabels()).toEqual(['Für Elise, Piano']);
});

test.each([
  ['Instrument', 'Piano', 'Für Elise, Piano'],
  ['Level', 'Level 3', 'Für Elise, Piano'],
  ['Source', 'Shared with me', 'Bow study, Violin'],
])('filters by %s', async (filter, option, expectedLabel) => {
  await renderLibrary('teacher');

  await chooseOption(filter, option);

  expect(listCardLabels()).toEqual([expectedLabel]);
});

test('offers a way back from a search with no match', async () => {
  await renderLibrary('teacher');
  await searchFor('bagpipes');

  await pressButton('Show everything');

  expect(listCardLabels()).toHaveLength(4);
});

test('says when the library is empty', async () => {
  await renderLibrary('student', { records: {} });

  expect(screen.getByText('No pieces yet')).toBeOnTheScreen();
});

test('shows the cached library offline', async () => {
  const { session } = await renderLibrary('teacher');
  const { cache } = session.store.getState();
  await screen.unmountAsync();

  await renderLibrary('teacher', { isOnline: false, state: { cache }, watchQuery: () => jest.fn() });

  expect(listCardLabels()).toHaveLength(4);
});

test('mounts only the first cards of 2,000', async () => {
  const content = Array.from({ length: 2000 }, (_, index) => buildContent({ id: `content-${index}` }));

  await renderLibrary('teacher', { records: { content } });

  expect(listCardLabels()).toHaveLength(8);
});

test('returns the chosen piece to the Assign form', async () => {
  const { navigation } = await renderLibrary('teacher', { params: { isPicking: true } });

  await pressButton('Ode to Joy, Violin');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Assign', params: { contentId: 'content-1' } });
});

test('opens the detail of a piece that cannot be chosen yet', async () => {
  const records = { content: [buildUpload({ processing: 'processing' })] };
  await renderLibrary('teacher', { params: { isPicking: true }, records });

  await pressButton('Recital piece, Violin');

  expect(screen.getByText(/^Getting it ready to assign/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
});
