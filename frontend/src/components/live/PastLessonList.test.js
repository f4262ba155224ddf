import { screen } from '@testing-library/react-native';
import { buildLiveSession } from '../../../tests/liveRecords';
import { renderScreen } from '../../../tests/renderScreen';
import { pressButton } from '../../../tests/userActions';
import PastLessonList from './PastLessonList';

function renderLessons(liveSessions) {
  return renderScreen('teacher', 'Home', {
    records: { liveSessions },
    sibling: <PastLessonList studentId="student-1" />,
  });
}

test.each([
  [{ state: 'ended', endReason: 'hungUp', durationSec: 4500 }, '75 minutes'],
  [{ state: 'ended', endReason: 'connectionLost', durationSec: 40 }, '40 seconds · Connection lost'],
  [{ state: 'missed', endReason: 'unanswered' }, 'No answer'],
])('describes %j as "%s"', async (fields, expectedText) => {
  await renderLessons([buildLiveSession(fields)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows nothing when the only session is still open', async () => {
  await renderLessons([buildLiveSession({ state: 'active' })]);

  expect(screen.queryByText('Live lessons')).toBeNull();
});

test('loads earlier lessons on request', async () => {
  const fields = { state: 'missed', endReason: 'declined' };
  await renderLessons(
    Array.from({ length: 7 }, (_, index) => buildLiveSession({ id: `session-${index}`, createdAt: index, ...fields })),
  );

  await pressButton('Show earlier lessons');

  expect(screen.getAllByText('Declined')).toHaveLength(7);
});
