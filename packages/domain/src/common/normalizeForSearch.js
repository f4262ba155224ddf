import deburr from 'lodash.deburr';

/** Returns `text` without case, accents or surrounding spaces, for matching a search: "dvorak" for "Dvořák". */
export function normalizeForSearch(text) {
  return deburr(text.normalize('NFD')).toLowerCase().trim();
}
