import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../tests/renderScreen';
import { buildAssignment, buildAttempt, buildContent } from '../../../tests/homeworkRecords';
import { fillField, pressButton } from '../../../tests/userActions';

const BEST_ATTEMPT = buildAttempt({ id: 'best', total: 88 });
const LATEST_ATTEMPT = buildAttempt({ id: 'latest', total: 61 });

function buildSubmission(title, submittedAt) {
  return buildAssignment({
    id: title,
    content: buildContent({ title }),
    status: 'submitted',
    submittedAt,
    attemptCount: 2,
    bestAttempt: BEST_ATTEMPT,
    latestAttempt: LATEST_ATTEMPT,
  });
}

const RECORDS = {
  assignments: [buildSubmission('Minuet', 2), buildSubmission('Gavotte', 3)],
  attempts: [BEST_ATTEMPT, LATEST_ATTEMPT],
};

const renderQueue = () => renderScreen('teacher', 'ReviewQueue', { records: RECORDS });

test('opens the best attempt', async () => {
  await renderQueue();

  expect(screen.getByLabelText('Score 88')).toBeOnTheScreen();
});

test('opens the attempt that the route names', async () => {
  await renderScreen('teacher', 'AttemptReview', {
    params: { assignmentId: 'Minuet', attemptId: 'latest' },
    records: RECORDS,
  });

  expect(screen.getByLabelText('Score 61')).toBeOnTheScreen();
});

test('moves to the next assignment on Mark reviewed', async () => {
  await renderQueue();

  await pressButton('Mark reviewed');

  expect(screen.getByText('Mia · Gavotte')).toBeOnTheScreen();
});

test('queues a typed comment before the review', async () => {
  const { session } = await renderQueue();
  await fillField('Comment', 'Lovely tone');

  await pressButton('Mark reviewed');

  expect(session.store.getState().queue).toMatchObject([
    { kind: 'comment', payload: { text: 'Lovely tone', attemptId: 'best' } },
    { kind: 'review', payload: { assignmentId: 'Minuet' } },
  ]);
});

test('leaves a skipped assignment in the queue', async () => {
  await renderQueue();

  await pressButton('Skip');
  await pressButton('Mark reviewed');

  expect(screen.getByText('1 left for later')).toBeOnTheScreen();
});

test('stays on the open assignment when an older submission arrives', async () => {
  const { database } = await renderQueue();

  await act(async () => database.setRecords('assignments', [...RECORDS.assignments, buildSubmission('Waltz', 1)]));

  expect(screen.getByText('Mia · Minuet')).toBeOnTheScreen();
});

test('does not send a comment above the length limit', async () => {
  await renderQueue();

  await fillField('Comment', 'c'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
