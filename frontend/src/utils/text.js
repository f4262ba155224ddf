/** Joins the non-empty `parts` of a subtitle: "Violin · Level 1". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns `text` without case, accents or surrounding spaces, for matching a search. */
export function normalizeForSearch(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}
