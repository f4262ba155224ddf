import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../tests/renderScreen';
import { buildAssignment, buildAttempt, buildContent } from '../../../tests/homeworkRecords';
import { pressButton } from '../../../tests/userActions';
import { audioMock } from '../../../tests/mocks/expoAudio';

const FIRST_ATTEMPT = buildAttempt({ id: 'first', total: 58, recordedAt: Date.now() - 60_000 });
const BEST_ATTEMPT = buildAttempt({ id: 'best', total: 88 });
const ASSIGNMENT = buildAssignment({
  attemptCount: 2,
  bestTotal: 88,
  firstAttempt: FIRST_ATTEMPT,
  bestAttempt: BEST_ATTEMPT,
});

function renderAssignmentProgress(role, options) {
  const records = { assignments: [ASSIGNMENT], attempts: [FIRST_ATTEMPT, BEST_ATTEMPT], ...options?.records };
  return renderScreen(role, 'AssignmentProgress', { params: { assignmentId: ASSIGNMENT.id }, ...options, records });
}

test('charts the scores oldest first', async () => {
  await renderAssignmentProgress('parent');

  expect(screen.getByLabelText('Scores over time: 58, 88')).toBeOnTheScreen();
});

test('leaves a passage out of the chart', async () => {
  const passage = buildAttempt({ id: 'passage', total: 100, countsTowardGoal: false });

  await renderAssignmentProgress('parent', { records: { attempts: [FIRST_ATTEMPT, passage] } });

  expect(screen.getByLabelText('Scores over time: 58')).toBeOnTheScreen();
});

test('plays the first recording beside the best one', async () => {
  await renderAssignmentProgress('parent');

  await pressButton(/First recording/);
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(audioMock.listPlayingSources()).toEqual(['first']);
});

test('offers a parent no Practice button', async () => {
  await renderAssignmentProgress('parent');

  expect(screen.queryByRole('button', { name: 'Practice' })).toBeNull();
});

test('lists a recording that is still on the phone as uploading', async () => {
  const entry = { id: 'queued', kind: 'attempt', state: 'waiting', payload: { attempt: buildAttempt() } };

  await renderAssignmentProgress('student', { state: { queue: [entry] } });

  expect(screen.getByText('Uploading')).toBeOnTheScreen();
});

test('stops the listeners of a screen when it closes', async () => {
  const { database, navigation } = await renderScreen('parent', 'Home', { records: { assignments: [ASSIGNMENT] } });
  const homeListenerCount = database.countListeners();
  await pressButton(/Ode to Joy/);

  await act(async () => navigation.goBack());
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(database.countListeners()).toBe(homeListenerCount);
});

describe('the overview', () => {
  const params = { studentId: 'student-1' };

  test('shows a parent the practice from the library', async () => {
    const records = {
      attempts: [buildAttempt({ assignmentId: null, teacherId: null })],
      content: [buildContent({ title: 'Minuet' })],
    };

    await renderScreen('parent', 'Progress', { params, records });

    expect(screen.getByText('Minuet')).toBeOnTheScreen();
  });

  test('loads the next page of finished assignments', async () => {
    const assignments = Array.from({ length: 7 }, (_, index) =>
      buildAssignment({ id: `past-${index}`, open: false, reviewedAt: 1, createdAt: index }),
    );
    await renderScreen('student', 'Progress', { params, records: { assignments } });

    await pressButton('Show more');

    expect(screen.getAllByText('Reviewed')).toHaveLength(7);
  });
});
