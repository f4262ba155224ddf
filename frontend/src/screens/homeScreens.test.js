import { act, screen } from '@testing-library/react-native';
import { renderScreen, watchQuery } from '../../tests/renderScreen';
import { buildAssignment, buildAttempt } from '../../tests/homeworkRecords';
import { chooseRadio, fillField, pressButton } from '../../tests/userActions';
import { buildParentLink, buildTeacherLink } from '../../tests/records';

const SECOND_STUDENT = { studentId: 'student-2', studentName: 'Sofía Reyes' };
const watchWithoutAnswer = () => () => {};

function buildPracticeWeek(weekStart, dates) {
  const days = Object.fromEntries(dates.map((date) => [date, { attemptCount: 3, durationSec: 120 }]));
  return { id: weekStart, studentId: 'student-1', teacherId: 'teacher-1', weekStart, goalDays: 2, days };
}

describe('loading', () => {
  test('offers Retry after 15 seconds without an answer', async () => {
    await renderScreen('student', 'Home', { watchQuery: watchWithoutAnswer });

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('loads on Retry after an error', async () => {
    const watchWithError = (client, descriptor, { onError }) => {
      onError({ code: 'internal' });
      return () => {};
    };
    const { database } = await renderScreen('student', 'Home', { watchQuery: watchWithError });
    watchQuery.mockImplementation(database.watchQuery);

    await pressButton('Retry');

    expect(screen.getByText("Your teacher hasn't assigned anything yet")).toBeOnTheScreen();
  });

  test('explains that nothing is cached when offline', async () => {
    await renderScreen('student', 'Home', { watchQuery: watchWithoutAnswer, isOnline: false });

    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
  });
});

describe('teacher home', () => {
  const links = [buildTeacherLink({ lastPracticedAt: Date.now() }), buildTeacherLink(SECOND_STUDENT)];

  test('asks a new teacher to invite a student', async () => {
    await renderScreen('teacher', 'Home', { records: { links: [] } });

    expect(screen.getByText('Invite your first student')).toBeOnTheScreen();
  });

  test.each([
    ['1 to review', { status: 'submitted', submittedAt: 1 }],
    ['1 overdue', { status: 'overdue', dueAt: 1 }],
  ])('shows "%s" beside the student', async (expectedText, fields) => {
    await renderScreen('teacher', 'Home', { records: { assignments: [buildAssignment(fields)] } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('lists who has not practiced this week', async () => {
    await renderScreen('teacher', 'Home', { records: { links } });

    await pressButton(/Practiced/);

    expect(screen.getByText(/Mia Tanaka|Sofía Reyes/)).toHaveTextContent('Sofía Reyes');
  });

  test('finds a student by a name typed without its accent', async () => {
    await renderScreen('teacher', 'Home', { records: { links } });

    await pressButton('Search students');
    await fillField('Search students', ' sofia');

    expect(screen.getByText(/Mia Tanaka|Sofía Reyes/)).toHaveTextContent('Sofía Reyes');
  });
});

describe('student home', () => {
  test('opens the assignment that is due first with Practice', async () => {
    const assignments = [
      buildAssignment({ id: 'due-later' }),
      buildAssignment({ id: 'due-sooner', dueAt: Date.now() + 1 }),
    ];
    const { navigation } = await renderScreen('student', 'Home', { records: { assignments } });

    await pressButton('Practice');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Practice', params: { assignmentId: 'due-sooner' } });
  });

  test('shows the streak in weeks', async () => {
    const practiceWeeks = [buildPracticeWeek('2027-01-04', ['2027-01-04', '2027-01-08'])];

    await renderScreen('student', 'Home', { records: { practiceWeeks } });

    expect(screen.getByText('1-week streak')).toBeOnTheScreen();
  });
});

describe('parent home', () => {
  test('shows the days, attempts and minutes of the week', async () => {
    const practiceWeeks = [buildPracticeWeek('2027-01-11', ['2027-01-11', '2027-01-12'])];

    await renderScreen('parent', 'Home', { records: { practiceWeeks } });

    expect(screen.getByText('2 of 5 days · 6 attempts · 4 min')).toBeOnTheScreen();
  });

  test("switches to another child's homework", async () => {
    const links = [buildParentLink(), buildParentLink({ ...SECOND_STUDENT, createdAt: 1 })];
    await renderScreen('parent', 'Home', {
      records: { links, assignments: [buildAssignment({ studentId: 'student-2' })] },
    });

    await chooseRadio('Sofía');

    expect(screen.getByText('Ode to Joy')).toBeOnTheScreen();
  });
});

test.each(['teacher', 'student', 'parent'])('the %s home reads no attempts, comments or messages', async (role) => {
  await renderScreen(role, 'Home', { records: { assignments: [buildAssignment({ bestAttempt: buildAttempt() })] } });

  const collections = watchQuery.mock.calls.map(([, descriptor]) => descriptor.collection);

  expect(collections.filter((collection) => ['attempts', 'comments', 'messages'].includes(collection))).toEqual([]);
});
