import { normalizeForSearch } from '../common/normalizeForSearch.js';
import { getLibrarySource } from './contentAccess.js';

const WORD_SEPARATORS = /[\s.,:;!?()[\]"“”/_–—-]+/g;

/** Returns the words of `text`, separated by one space. "B♭" is spelled so that both "Bb" and "B flat" find it. */
function normalizeWords(text) {
  return normalizeForSearch(text)
    .replace(/['‘’]/g, '')
    .replaceAll('♭', 'b flat')
    .replaceAll('♯', '# sharp')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

// localeCompare is avoided, because on Android each call of it crosses into Java.
function compareByLevelAndText(first, second) {
  const levelDifference = (first.content.level ?? Infinity) - (second.content.level ?? Infinity);
  return levelDifference || (first.words < second.words ? -1 : 1);
}

/** Returns the index for searchLibrary: teachers' content first, newest first, then publisher pieces by level. */
export function buildLibraryIndex(contents, userId) {
  const entries = contents.map((content) => ({
    content,
    source: getLibrarySource(content, userId),
    words: ` ${normalizeWords([content.title, content.composer, content.instrument].join(' '))}`,
  }));
  const teacherEntries = entries.filter(({ source }) => source !== 'publisher');
  const publisherEntries = entries.filter(({ source }) => source === 'publisher');
  return [
    ...teacherEntries.sort((first, second) => second.content.createdAt - first.content.createdAt),
    ...publisherEntries.sort(compareByLevelAndText),
  ];
}

/**
 * Returns the content records that pass each filter that is set and match `text`: they contain it, or each of its
 * words starts one of theirs.
 */
export function searchLibrary(index, { text = '', instrument, level, source }) {
  const phrase = normalizeWords(text);
  const wordPrefixes = phrase.split(' ').map((word) => ` ${word}`);
  return index
    .filter((entry) => !instrument || entry.content.instrument === instrument)
    .filter((entry) => !level || entry.content.level === level)
    .filter((entry) => !source || entry.source === source)
    .filter(({ words }) => words.includes(phrase) || wordPrefixes.every((prefix) => words.includes(prefix)))
    .map((entry) => entry.content);
}
