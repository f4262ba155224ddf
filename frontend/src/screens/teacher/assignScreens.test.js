import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { callFunction, renderScreen } from '../../../tests/renderScreen';
import { buildAssignment, buildContent } from '../../../tests/homeworkRecords';
import { chooseRadio, fillField, pressButton } from '../../../tests/userActions';
import { buildSubscription, buildTeacherLink } from '../../../tests/records';

function listInputs(operation) {
  return callFunction.mock.calls.filter((call) => call[1] === operation).map((call) => call[2]);
}

describe('a new assignment', () => {
  function renderAssign(records, params = { contentId: 'content-1', studentIds: ['student-1'] }) {
    return renderScreen('teacher', 'Assign', { params, records: { content: [buildContent()], ...records } });
  }

  test('is sent with every field of the form', async () => {
    await renderAssign();

    await chooseRadio('Some bars');
    await pressButton('Increase First bar');
    await pressButton('Increase Minimum attempts');
    await fillField('Note for the student', 'Long bows ');
    await pressButton('Assign to Mia');

    expect(listInputs('createAssignments')).toMatchObject([
      {
        contentId: 'content-1',
        studentIds: ['student-1'],
        dueDate: '2027-01-20',
        targetScore: 80,
        minAttempts: 4,
        startTempo: 70,
        goalTempo: 100,
        barRange: { startBar: 2, endBar: 16 },
        note: 'Long bows',
      },
    ]);
  });

  test('lowers the start tempo with the goal tempo', async () => {
    await renderAssign();

    await fireEventAsync(screen.getByLabelText('Goal tempo'), 'valueChange', 50);

    expect(screen.getAllByText('50% · 50 bpm')).toHaveLength(2);
  });

  test('needs a student', async () => {
    await renderAssign({}, { contentId: 'content-1' });

    await pressButton('Assign');

    expect(screen.getByText('Choose at least one student.')).toBeOnTheScreen();
  });

  test('keeps its request id when it is sent again after a failure', async () => {
    await renderAssign();
    callFunction.mockRejectedValueOnce({ code: 'functions/deadline-exceeded' });

    await pressButton('Assign to Mia');
    await pressButton('Assign to Mia');

    const [first, second] = listInputs('createAssignments');
    expect(second.requestId).toBe(first.requestId);
  });

  test('has no target score for audio-only content', async () => {
    await renderAssign({ content: [buildContent({ source: 'audioOnly' })] });

    expect(screen.queryByText('Target score')).toBeNull();
  });

  test('chooses from a large studio in a sheet', async () => {
    const links = Array.from({ length: 9 }, (_, index) =>
      buildTeacherLink({ studentId: `student-${index}`, studentName: `Student ${index}` }),
    );
    await renderAssign({ links });

    await pressButton('Add');
    await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Student 5' }));
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Assign to 2 students' })).toBeOnTheScreen();
  });

  test('asks before a typed note is discarded', async () => {
    await renderAssign();
    await fillField('Note for the student', 'Long bows');

    await pressButton('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('keeps a typed note through a lapse and a renewal', async () => {
    const { database } = await renderAssign();
    await fillField('Note for the student', 'Long bows');

    await act(async () => database.setRecords('subscriptions', [buildSubscription({ status: 'expired' })]));
    await act(async () => database.setRecords('subscriptions', [buildSubscription()]));

    expect(screen.getByDisplayValue('Long bows')).toBeOnTheScreen();
  });

  test('has no form for a lapsed teacher', async () => {
    await renderAssign({ subscriptions: [buildSubscription({ status: 'expired' })] });

    expect(screen.queryByRole('button', { name: 'Assign to Mia' })).toBeNull();
  });
});

describe('an existing assignment', () => {
  async function chooseMenuAction(name) {
    const assignments = [buildAssignment({ dueDate: '2027-01-16', targetScore: 65 })];
    await renderScreen('teacher', 'AssignmentProgress', {
      params: { assignmentId: 'assignment-1' },
      records: { assignments, content: [buildContent()] },
    });
    await pressButton('More actions');
    await pressButton(name);
  }

  test('is assigned again with its own settings', async () => {
    await chooseMenuAction(/Assign again/);

    await pressButton('Assign to Mia');

    expect(listInputs('createAssignments')).toMatchObject([{ targetScore: 65, dueDate: '2027-01-20' }]);
  });

  test('is extended by a week', async () => {
    await chooseMenuAction(/Extend/);

    await pressButton('Save changes');

    expect(listInputs('updateAssignment')).toMatchObject([{ assignmentId: 'assignment-1', dueDate: '2027-01-23' }]);
  });

  test('is withdrawn after a confirmation', async () => {
    await chooseMenuAction('Withdraw');

    await pressButton('Withdraw assignment');

    expect(listInputs('withdrawAssignment')).toEqual([{ assignmentId: 'assignment-1' }]);
  });
});

test("sets a student's weekly goal", async () => {
  await renderScreen('teacher', 'StudentDetail', { params: { studentId: 'student-1' } });

  await pressButton('5 days a week');
  await chooseRadio('3 days a week');

  expect(listInputs('setWeeklyGoal')).toEqual([{ studentId: 'student-1', weeklyGoalDays: 3 }]);
});
