import { fireEvent, screen } from '@testing-library/react-native';
import { buildParentLink, buildTeacherLink } from '../../../tests/records';
import { renderScreen } from '../../../tests/renderScreen';
import { pressButton } from '../../../tests/userActions';

const KEN = { studentId: 'student-2', studentName: 'Ken Tanaka' };
const SIBLING_LINKS = [
  buildTeacherLink(),
  buildParentLink(),
  buildTeacherLink({ ...KEN, teacherId: 'teacher-2', teacherName: 'Omar Reyes', instrument: 'piano' }),
  buildParentLink(KEN),
];

function buildThread({ teacherId = 'teacher-1', studentId = 'student-1', unreadCounts = {} } = {}) {
  const lastMessage = { senderId: studentId, text: 'I got 88', sentAt: Date.now() };
  return { id: `${teacherId}_${studentId}`, teacherId, studentId, lastMessage, unreadCounts };
}

const getButton = (name) => screen.getByRole('button', { name });

test("shows a thread's preview and the viewer's unread count", async () => {
  const threads = [buildThread({ unreadCounts: { 'teacher-1': 2, 'parent-1': 5 } })];
  await renderScreen('teacher', 'ThreadList', { records: { threads } });

  expect(getButton('Mia Tanaka, Violin, Mia: I got 88, 2 unread')).toBeOnTheScreen();
});

test('lists a student with no messages after those with some', async () => {
  const links = [buildTeacherLink(KEN), buildTeacherLink()];
  await renderScreen('teacher', 'ThreadList', { records: { links, threads: [buildThread()] } });

  expect(screen.getAllByRole('button', { name: /Tanaka/ })[1]).toHaveAccessibleName(
    'Ken Tanaka, Violin, No messages yet',
  );
});

test("lists the thread of a parent's second child", async () => {
  await renderScreen('parent', 'ThreadList', { records: { links: SIBLING_LINKS } });

  expect(getButton('Omar Reyes, Ken · Piano, No messages yet')).toBeOnTheScreen();
});

test("adds up the unread messages of every child on a parent's home", async () => {
  const threads = [
    buildThread({ unreadCounts: { 'parent-1': 2 } }),
    buildThread({ ...KEN, teacherId: 'teacher-2', unreadCounts: { 'parent-1': 1 } }),
  ];
  await renderScreen('parent', 'Home', { records: { links: SIBLING_LINKS, threads } });

  expect(getButton('Messages, 3 unread')).toBeOnTheScreen();
});

test('previews a draft', async () => {
  await renderScreen('student', 'ThreadList', {
    state: { preferences: { 'messageDraft/teacher-1_student-1': 'About Monday' } },
  });

  expect(screen.getByText('Draft: About Monday')).toBeOnTheScreen();
});

test("finds a thread by a parent's name, typed without its accent", async () => {
  const links = Array.from({ length: 9 }, (_, index) => buildTeacherLink({ studentId: `other-${index}` }));
  await renderScreen('teacher', 'ThreadList', {
    records: { links: [...links, buildTeacherLink({ ...KEN, parentNames: { 'parent-2': 'Zoë Tanaka' } })] },
  });

  fireEvent.changeText(screen.getByLabelText('Search by name'), 'zoe ');

  expect(getButton(/Tanaka/)).toHaveAccessibleName(/^Ken Tanaka/);
});

test('opens the pressed thread', async () => {
  const { navigation } = await renderScreen('student', 'ThreadList');

  await pressButton(/^Clara Novak/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Thread',
    params: { teacherId: 'teacher-1', studentId: 'student-1' },
  });
});

test('offers an invite to a teacher with no students', async () => {
  await renderScreen('teacher', 'ThreadList', { records: { links: [] } });

  expect(getButton('Invite a student')).toBeOnTheScreen();
});

test('shows the empty state to a parent with no children', async () => {
  await renderScreen('parent', 'ThreadList', { records: { links: [] } });

  expect(screen.getByText('No conversations yet')).toBeOnTheScreen();
});
