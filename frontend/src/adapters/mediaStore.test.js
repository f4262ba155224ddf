import { MAX_UPLOAD_BYTES } from '@etudio/domain';
import { callFunction } from '../api/clientService';
import { createMediaStore } from './mediaStore';

jest.mock('../api/clientService', () => ({ callFunction: jest.fn() }));

const FILE = {
  id: 'media-1',
  uri: 'file:///score.pdf',
  sizeBytes: 10,
  parentCollection: 'content',
  parentId: 'upload-1',
};
const files = { uploadToUrl: jest.fn() };
const mediaStore = createMediaStore({ client: {}, files });

test('streams the file to the signed URL', async () => {
  callFunction.mockResolvedValue({ uploadUrl: 'https://media.example.com/upload', headers: {} });

  await mediaStore.upload(FILE, 'pdf');

  expect(files.uploadToUrl).toHaveBeenCalledWith(FILE.uri, 'https://media.example.com/upload', { headers: {} });
});

test('does not upload a verified file again', async () => {
  callFunction.mockResolvedValue({ uploadUrl: null });

  await mediaStore.upload(FILE, 'pdf');

  expect(files.uploadToUrl).not.toHaveBeenCalled();
});

test.each([
  ['pdf', MAX_UPLOAD_BYTES.pdf + 1, 'file-too-large'],
  ['audio', MAX_UPLOAD_BYTES.audio + 1, 'file-too-large'],
  ['audio', 0, 'file-empty'],
])('refuses %s of %d bytes as %s', async (kind, sizeBytes, reason) => {
  await expect(mediaStore.upload({ ...FILE, sizeBytes }, kind)).rejects.toMatchObject({ details: { reason } });
});
