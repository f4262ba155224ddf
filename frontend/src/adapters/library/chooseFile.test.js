import { getDocumentAsync } from 'expo-document-picker';
import { chooseFile } from './chooseFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('returns a chosen file that has no MIME type or size', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/1.PDF', name: 'SCORE.PDF' }] });

  expect(await chooseFile('pdf')).toEqual({ uri: 'file:///cache/1.PDF', name: 'SCORE.PDF' });
});

test('returns null when the picker is canceled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await chooseFile('audio')).toBeNull();
});
