export const NO_VALUE_TEXT = '–';

/** Joins the non-empty `parts` of a subtitle: "Violin · Level 1". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
