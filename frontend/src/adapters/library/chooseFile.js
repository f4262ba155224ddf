import { getDocumentAsync } from 'expo-document-picker';

// Android providers report a file whose type they do not know as application/octet-stream.
const MIME_TYPES_BY_KIND = {
  pdf: ['application/pdf', 'application/octet-stream'],
  audio: ['audio/*', 'application/octet-stream'],
};

/** Opens the system's picker for `kind` (`pdf` or `audio`). Returns `{ uri, name }` of a copy, or null on Cancel. */
export async function chooseFile(kind) {
  const { canceled, assets } = await getDocumentAsync({ type: MIME_TYPES_BY_KIND[kind], base64: false });
  return canceled ? null : { uri: assets[0].uri, name: assets[0].name };
}
