import { File, Paths } from 'expo-file-system';
import { deleteFile, downloadToPath, findUri, listFiles, moveToPath, readText, uploadToUrl } from './files';

function createFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file.uri;
}

test('moves a file into directories that do not exist yet', async () => {
  await moveToPath(createFile('first.m4a', 'audio'), 'profiles/new/recordings/first.m4a');

  expect(await readText(await findUri('profiles/new/recordings/first.m4a'))).toBe('audio');
});

test('lists files by relative path', async () => {
  await moveToPath(createFile('second.m4a', 'audio'), 'listed/second.m4a');

  expect(await listFiles('listed')).toMatchObject([{ path: 'listed/second.m4a', sizeBytes: 5 }]);
});

test('lists nothing in a missing directory', async () => {
  expect(await listFiles('missing')).toEqual([]);
});

test('ignores the deletion of a missing file', async () => {
  await expect(deleteFile(new File(Paths.cache, 'missing.m4a').uri)).resolves.toBeUndefined();
});

test('leaves no file at the path of a failed download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination) => {
    destination.write('part');
    throw new Error('connection lost');
  });

  await downloadToPath('https://media.example.com/a.mp3', 'media/a.mp3').catch(() => null);

  expect(await findUri('media/a.mp3')).toBeNull();
});

test('rejects an upload that the server answers with 403', async () => {
  jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 403 });

  await expect(uploadToUrl(createFile('third.m4a', 'audio'), 'https://media.example.com/upload', {})).rejects.toThrow(
    '403',
  );
});
