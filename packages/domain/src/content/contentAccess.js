export const MAX_SHARE_COUNT = 100;

/** Returns whether `teacherId` may share `content`: their own upload or recording, and not a copy of a colleague's. */
export function canShareContent(content, teacherId) {
  return content.source !== 'publisher' && content.ownerId === teacherId && content.copiedFromId === null;
}

export const LIBRARY_SOURCES = ['publisher', 'upload', 'audioOnly', 'shared'];

/** Returns the source of `content` from the view of `userId`: a colleague's content is `shared`. */
export function getLibrarySource(content, userId) {
  return content.source === 'publisher' || content.ownerId === userId ? content.source : 'shared';
}

/** Returns whether `content` is in the library of the user `userId`. */
export function isInLibrary(content, userId) {
  return content.source === 'publisher' || content.ownerId === userId || content.sharedWithIds.includes(userId);
}
