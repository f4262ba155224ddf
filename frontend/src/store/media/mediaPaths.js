export const RECORDING_EXTENSION = 'm4a';

export function getRecordingDirectory(userId) {
  return `profiles/${userId}/recordings`;
}

export function getRecordingPath(userId, attemptId) {
  return `${getRecordingDirectory(userId)}/${attemptId}.${RECORDING_EXTENSION}`;
}

export function getMediaDirectory(userId) {
  return `profiles/${userId}/media`;
}

export async function deletePath(files, path) {
  const uri = await files.findUri(path);
  if (uri) await files.deleteFile(uri);
}

export async function clearDirectory(files, directoryPath) {
  for (const { path } of await files.listFiles(directoryPath)) await deletePath(files, path);
}
