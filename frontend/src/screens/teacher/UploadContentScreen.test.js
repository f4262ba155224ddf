import { act, screen } from '@testing-library/react-native';
import { callFunction, renderScreen } from '../../../tests/renderScreen';
import { chooseOption, pressButton } from '../../../tests/userActions';

async function chooseFile(adapters, buttonName, name) {
  adapters.chooseFile.mockResolvedValueOnce({ uri: `file:///cache/${name}`, name });
  await pressButton(buttonName);
}

async function renderFilledForm() {
  const result = await renderScreen('teacher', 'UploadContent');
  await chooseFile(result.adapters, 'Choose a PDF', 'Étude_3.PDF');
  await chooseFile(result.adapters, 'Choose audio', 'New Recording 12.m4a');
  await chooseOption(/^Instrument/, 'Violin');
  return result;
}

test('names each missing field', async () => {
  await renderScreen('teacher', 'UploadContent');

  await pressButton('Upload to library');

  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Choose the score as a PDF.',
    'Choose the audio that students will hear.',
    'Enter a title.',
    'Choose an instrument.',
  ]);
});

test('refuses a PDF over 20 MB as soon as it is chosen', async () => {
  const { adapters } = await renderScreen('teacher', 'UploadContent');
  jest.spyOn(adapters.files, 'getSize').mockResolvedValue(20_971_521);

  await chooseFile(adapters, 'Choose a PDF', 'book.pdf');

  expect(screen.getByText('20.1 MB')).toBeOnTheScreen();
  expect(screen.getByText(/^That file is too large/)).toBeOnTheScreen();
});

test('says when the picker cannot open a file', async () => {
  const { adapters } = await renderScreen('teacher', 'UploadContent');
  adapters.chooseFile.mockRejectedValueOnce(new Error('FileNotFoundException'));

  await pressButton('Choose audio');

  expect(screen.getByText(/^That file couldn't be opened/)).toBeOnTheScreen();
});

test('creates content from the uploaded files, titled after the PDF', async () => {
  const { session, navigation } = await renderFilledForm();

  await pressButton('Upload to library');

  const [[pdf], [audio]] = session.mediaStore.upload.mock.calls;
  expect(callFunction).toHaveBeenCalledWith(session.client, 'createContent', {
    contentId: navigation.getCurrentRoute().params.contentId,
    source: 'upload',
    title: 'Étude 3',
    instrument: 'violin',
    level: null,
    feedbackEnabled: true,
    scorePdfMediaId: pdf.id,
    referenceMediaId: audio.id,
  });
});

test('shows why the server refused a file, and keeps the form', async () => {
  const { session } = await renderFilledForm();
  session.mediaStore.upload.mockRejectedValueOnce({ code: 'invalid-argument', details: { reason: 'pdf-protected' } });

  await pressButton('Upload to library');

  expect(screen.getByText(/^That PDF needs a password/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Étude 3')).toBeOnTheScreen();
});

test('repeats a failed request with the same ids', async () => {
  await renderFilledForm();
  callFunction.mockRejectedValueOnce(new Error('network'));
  await pressButton('Upload to library');

  await pressButton('Upload to library');

  expect(callFunction.mock.calls[1]).toEqual(callFunction.mock.calls[0]);
});

describe('while the PDF is half sent', () => {
  let finishPdfUpload;

  beforeEach(async () => {
    const { session } = await renderFilledForm();
    session.mediaStore.upload.mockImplementationOnce((file, kind, { onProgress }) => {
      onProgress(0.5);
      return new Promise((resolve) => {
        finishPdfUpload = resolve;
      });
    });
    await pressButton('Upload to library');
  });

  test('shows the progress of both files together', () => {
    expect(screen.getByLabelText('Uploading… 25%')).toBeOnTheScreen();
  });

  test('creates nothing after the form is discarded', async () => {
    await pressButton('Close');
    await pressButton('Discard');

    await act(async () => finishPdfUpload());

    expect(callFunction).not.toHaveBeenCalled();
  });
});
