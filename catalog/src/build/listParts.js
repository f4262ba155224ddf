import { readFileSync } from 'node:fs';
import { Note } from 'tonal';
import { parseAbc } from '../abc/parseAbc.js';
import { arrangePart } from './arrangePart.js';

function readSource(relativePath) {
  return readFileSync(new URL(`../../sources/${relativePath}`, import.meta.url), 'utf8');
}

function readPiece({ piece }) {
  const tune = parseAbc(readSource(`pieces/${piece}.abc`));
  return { slug: piece, title: tune.title, tune };
}

/** An exercise starts on its tonic and is named after it, as in "D major scale". */
function readExercise({ exercise, firstNote }) {
  const tune = parseAbc(readSource(`exercises/${exercise}.abc`));
  const tonic = Note.pitchClass(firstNote);
  return { slug: `${tonic.toLowerCase()}-${exercise}`, title: `${tonic} ${tune.title}`, tune };
}

/** Returns every part of sources/parts.json as `{ id, title, composer, instrument, level, tune }`. */
export function listParts() {
  return Object.entries(JSON.parse(readSource('parts.json'))).flatMap(([instrument, parts]) =>
    parts.map((part) => {
      const { slug, title, tune } = part.exercise ? readExercise(part) : readPiece(part);
      return {
        id: `${slug}-${instrument}`,
        title,
        composer: tune.composer,
        instrument,
        level: part.level,
        tune: arrangePart(tune, { instrument, firstNote: part.firstNote }),
      };
    }),
  );
}
