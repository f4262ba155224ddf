import { findElements, parseXml, readNumber } from './xml.js';

const BARS_PER_PHRASE = 4;
// A syllable needs this many times the room of a note.
const LYRIC_WIDTH_FACTOR = 1.5;

function countOnsetsByMeasureId(timemap) {
  const onsetCounts = new Map();
  let measureId;
  for (const event of timemap.filter(({ on, restsOn, measureOn }) => on || restsOn || measureOn)) {
    measureId = event.measureOn ?? measureId;
    onsetCounts.set(measureId, (onsetCounts.get(measureId) ?? 0) + 1);
  }
  return onsetCounts;
}

/** A pickup stays on the line of bar 1. */
function readBar(measure) {
  return Math.max(1, readNumber(measure, 'n'));
}

/** Groups measures into phrases of four bars. A lone last bar joins the phrase before it. */
function groupPhrases(measures) {
  const phrases = [];
  for (const measure of measures) {
    const phraseIndex = Math.floor((readBar(measure) - 1) / BARS_PER_PHRASE);
    (phrases[phraseIndex] ??= []).push(measure);
  }
  const groups = phrases.filter(Boolean);
  if (groups.length > 1 && groups.at(-1).length === 1) groups.at(-2).push(...groups.pop());
  return groups;
}

function splitUntilFitting(measures, isFitting) {
  const bars = measures.map(readBar);
  if (bars[0] === bars.at(-1) || isFitting(measures)) return [measures];
  const middleIndex = bars.findIndex((bar) => bar >= (bars[0] + bars.at(-1)) / 2);
  return [measures.slice(0, middleIndex), measures.slice(middleIndex)].flatMap((half) =>
    splitUntilFitting(half, isFitting),
  );
}

/**
 * Returns the MEI with a line break before each phrase, halving any phrase of more than `maxColumnCount` columns
 * (onsets, accidentals and bar lines).
 * Verovio's own breaks fill each line, which cuts phrases and often leaves one bar on the last line.
 */
export function insertLineBreaks(mei, timemap, maxColumnCount) {
  const meiDocument = parseXml(mei);
  const onsetCounts = countOnsetsByMeasureId(timemap);
  const widthFactor = findElements(meiDocument, 'syl').length > 0 ? LYRIC_WIDTH_FACTOR : 1;
  const countColumns = (measure) => {
    const onsetCount = onsetCounts.get(measure.getAttribute('xml:id')) ?? 0;
    const accidentalCount = findElements(measure, 'accid').filter((accid) => accid.hasAttribute('accid')).length;
    return widthFactor * onsetCount + accidentalCount + 1;
  };
  const isFitting = (measures) => measures.reduce((sum, measure) => sum + countColumns(measure), 0) <= maxColumnCount;
  const lines = groupPhrases(findElements(meiDocument, 'measure')).flatMap((phrase) =>
    splitUntilFitting(phrase, isFitting),
  );

  lines.forEach(([measure], lineIndex) => {
    // The opening page break stops Verovio from choosing its own breaks for a score of one line.
    const lineBreak = meiDocument.createElementNS(measure.namespaceURI, lineIndex === 0 ? 'pb' : 'sb');
    // A break goes before an ending that starts here, or its bracket would begin on the line above.
    const anchor = findElements(measure.parentNode, 'measure')[0] === measure ? measure.parentNode : measure;
    anchor.parentNode.insertBefore(lineBreak, anchor);
  });
  return meiDocument.toString();
}
