/** Returns the incipit file of an engraving: its first line. */
export function createIncipit({ width, systems: [{ height, paths, glyphs, labels }] }) {
  const notesPath = glyphs.map((glyph) => glyph.path).join('');
  return { version: 1, kind: 'incipit', width, height, paths: [...paths, notesPath], labels };
}
