import { createAudioOnlyContent, createUpload, shareWithTeacher } from '../fixtures/content.js';

// The teachers' own items borrow the files of catalog pieces.
const LONG_BOWS = { catalogId: 'd-major-scale-violin', title: 'Long bows' };
const RECITAL_PIECE = { catalogId: 'minuet-in-g-violin', title: 'Recital piece', level: 3 };
const SHARED_LESSON = { catalogId: 'g-major-arpeggio-flute', title: 'Morning warm-up', level: 2 };

/** Creates the teachers' own content, and returns `{ contentId, catalogId }` of each item that homework uses. */
export async function seedUploads(context, { teacher, colleague }) {
  const [longBows, recitalPiece, sharedLesson] = await Promise.all([
    createAudioOnlyContent(context, { teacher, ...LONG_BOWS }),
    createUpload(context, { teacher, ...RECITAL_PIECE }),
    createUpload(context, { teacher: colleague, ...SHARED_LESSON }),
  ]);
  await shareWithTeacher(context, { content: sharedLesson, owner: colleague, colleague: teacher });
  return {
    longBows: { contentId: longBows.id, catalogId: LONG_BOWS.catalogId },
    recitalPiece: { contentId: recitalPiece.id, catalogId: RECITAL_PIECE.catalogId },
  };
}
