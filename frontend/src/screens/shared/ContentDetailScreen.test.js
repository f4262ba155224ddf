import { fireEventAsync, screen } from '@testing-library/react-native';
import { callFunction, renderScreen } from '../../../tests/renderScreen';
import { buildContent } from '../../../tests/homeworkRecords';
import { buildSharedLesson, buildUpload } from '../../../tests/libraryRecords';
import { fillField, pressButton } from '../../../tests/userActions';
import { createAppError } from '../../utils/errors';

function renderContent(routeName, content, { role = 'teacher', lessonShares } = {}) {
  const records = { content: [content], lessonShares };
  return renderScreen(role, routeName, { params: { contentId: content.id }, records });
}

function expectCall(operation, input) {
  expect(callFunction.mock.lastCall.slice(1, 3)).toEqual([operation, input]);
}

describe('detail', () => {
  const ACTIONS = ['Assign', 'Practice', 'Share', 'Edit', 'Make a copy'];

  test.each([
    ['teacher', 'a publisher piece', buildContent(), ['Assign']],
    ['student', 'a publisher piece', buildContent(), ['Practice']],
    ['teacher', 'their upload', buildUpload(), ['Assign', 'Share', 'Edit']],
    ['teacher', 'their recording', buildUpload({ source: 'audioOnly' }), ['Assign', 'Share', 'Edit']],
    ['teacher', 'their copy', buildUpload({ copiedFromId: 'shared-1' }), ['Assign', 'Edit']],
    ['teacher', 'a shared lesson', buildSharedLesson(), ['Assign', 'Make a copy']],
  ])('offers a %s the right actions on %s', async (role, description, content, expectedActions) => {
    await renderContent('ContentDetail', content, { role });

    expect(ACTIONS.filter((name) => screen.queryByRole('button', { name }))).toEqual(expectedActions);
  });

  test.each([
    ['teacher', 'Assign'],
    ['student', 'Practice'],
  ])('takes a %s to %s with the piece', async (role, name) => {
    const { navigation } = await renderContent('ContentDetail', buildContent(), { role });

    await pressButton(name);

    expect(navigation.getCurrentRoute()).toMatchObject({ name, params: { contentId: 'content-1' } });
  });

  test('names the cause of failed processing', async () => {
    await renderContent('ContentDetail', buildUpload({ processing: 'failed', failureReason: 'too-long' }));

    expect(screen.getByText(/longer than 15 minutes/)).toBeOnTheScreen();
  });

  test.each([
    ['Retry', true],
    ['Use without feedback', false],
  ])('processes a failed upload again on "%s"', async (name, feedbackEnabled) => {
    await renderContent('ContentDetail', buildUpload({ processing: 'failed', failureReason: 'no-signal' }));

    await pressButton(name);

    expectCall('retryContentProcessing', { contentId: 'upload-1', feedbackEnabled });
  });

  test('shows archived content as unavailable', async () => {
    await renderContent('ContentDetail', buildUpload({ archived: true }));

    expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
  });

  test('repeats a failed copy with the same id', async () => {
    await renderContent('ContentDetail', buildSharedLesson());
    callFunction.mockRejectedValueOnce(new Error('network'));
    await pressButton('Make a copy');

    await pressButton('Make a copy');

    expect(callFunction.mock.calls[1]).toEqual(callFunction.mock.calls[0]);
  });

  test('lets a colleague remove a shared lesson from their library', async () => {
    await renderContent('ContentDetail', buildSharedLesson());

    await pressButton('Remove from my library');
    await pressButton('Remove');

    expectCall('unshareContent', { contentId: 'shared-1', teacherId: 'teacher-1' });
  });
});

describe('score', () => {
  const renderScore = () => renderContent('Score', buildContent({ scorePdfMediaId: 'pdf-1' }));

  function postFromPage(message) {
    return fireEventAsync(screen.getByTestId('score-pdf'), 'message', {
      nativeEvent: { data: JSON.stringify(message) },
    });
  }

  test("answers the page's request for bytes in base64", async () => {
    const { adapters } = await renderScore();

    await postFromPage({ type: 'readBytes', requestId: 7, offset: 0, length: 3 });

    expect(adapters.postWebViewMessage).toHaveBeenCalledWith('{"requestId":7,"result":"AAAA"}');
  });

  test('shows the page number of a score with several pages', async () => {
    await renderScore();

    await postFromPage({ type: 'positionChanged', pageNumber: 2, pageCount: 12 });
    await postFromPage({ type: 'pageRendered' });

    expect(screen.getByText('Page 2 of 12')).toBeOnTheScreen();
  });

  test('blocks navigation away from the viewer', async () => {
    await renderScore();

    const { onShouldStartLoadWithRequest } = screen.getByTestId('score-pdf').props;

    expect(onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
  });

  test("starts the viewer again on Retry after the WebView's process ended", async () => {
    await renderScore();
    await fireEventAsync(screen.getByTestId('score-pdf'), 'renderProcessGone');

    await pressButton('Retry');

    expect(screen.getByTestId('score-pdf')).toBeOnTheScreen();
  });
});

describe('edit', () => {
  test('shows an edit on the detail while it waits in the queue', async () => {
    await renderContent('ContentDetail', buildUpload());
    await pressButton('Edit');

    await fillField('Beats per minute', '72');
    await pressButton('Save');

    expect(screen.getByText('72 bpm')).toBeOnTheScreen();
  });

  test('refuses a bpm out of range', async () => {
    await renderContent('EditContent', buildUpload());

    await fillField('Beats per minute', '900');
    await pressButton('Save');

    expect(screen.getByText('Enter a whole number from 20 to 300.')).toBeOnTheScreen();
  });

  test('deletes after a confirmation and returns to the library', async () => {
    const { navigation } = await renderContent('EditContent', buildUpload());

    await pressButton('Delete');
    await pressButton('Delete piece');

    expectCall('deleteContent', { contentId: 'upload-1' });
    expect(navigation.getCurrentRoute().name).toBe('Library');
  });
});

describe('share', () => {
  async function findColleague() {
    await renderContent('ShareLesson', buildUpload());
    await fillField("Teacher's email", 'omar@example.com');
    await pressButton('Find teacher');
  }

  const COLLEAGUE = { teacherId: 'teacher-2', name: 'Omar Haddad' };

  test('shares with the teacher who was found', async () => {
    callFunction.mockResolvedValueOnce(COLLEAGUE);
    await findColleague();

    await pressButton('Share with Omar');

    expectCall('shareContent', { contentId: 'upload-1', teacherId: 'teacher-2' });
  });

  test('hides the teacher who was found when the email changes', async () => {
    callFunction.mockResolvedValueOnce(COLLEAGUE);
    await findColleague();

    await fillField("Teacher's email", 'nora@example.com');

    expect(screen.queryByText('Omar Haddad')).toBeNull();
  });

  test('says when no teacher has the email', async () => {
    callFunction.mockRejectedValueOnce(createAppError('teacher-not-found'));

    await findColleague();

    expect(screen.getByText(/^No teacher on Etudio has that email/)).toBeOnTheScreen();
  });

  test('stops sharing after a confirmation', async () => {
    const teachers = { fromTeacherId: 'teacher-1', toTeacherId: 'teacher-2', toTeacherName: 'Omar Haddad' };
    const lessonShares = [{ ...teachers, id: 'share-1', contentId: 'upload-1', sharedAt: 0 }];
    await renderContent('ShareLesson', buildUpload(), { lessonShares });

    await pressButton('Stop sharing with Omar Haddad');
    await pressButton('Stop sharing');

    expectCall('unshareContent', { contentId: 'upload-1', teacherId: 'teacher-2' });
  });
});
