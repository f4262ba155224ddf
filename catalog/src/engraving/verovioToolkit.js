import { enableLog, LOG_OFF, VerovioToolkit } from 'verovio/esm';
import createVerovioModule from 'verovio/wasm';

const COMMON_OPTIONS = { header: 'none', footer: 'none', smuflTextFont: 'none', minLastJustification: 0 };
// Fixed seeds make a build repeatable. They differ so that no id made while rendering equals one in the document.
const CONVERSION_ID_SEED = 1;
const RENDERING_ID_SEED = 2;

const verovioModule = await createVerovioModule();
enableLog(LOG_OFF, verovioModule);

function withToolkit(options, operation) {
  const toolkit = new VerovioToolkit(verovioModule);
  try {
    toolkit.setOptions({ ...COMMON_OPTIONS, ...options });
    return operation(toolkit);
  } finally {
    toolkit.destroy();
  }
}

function loadMusicXml(toolkit, musicXml) {
  // Verovio reads as much of a truncated document as there is, and reports success.
  if (typeof musicXml === 'string') return musicXml.includes('</score-partwise>') && toolkit.loadData(musicXml);
  try {
    return toolkit.loadZipDataBase64(musicXml.toString('base64'));
  } catch {
    // A damaged archive raises a WebAssembly exception that has no message.
    return false;
  }
}

/**
 * Converts MusicXML (text, or the bytes of an .mxl archive) to MEI.
 * The timemap lists the MEI ids that start and stop at each instant, with repeats unrolled.
 */
export function convertMusicXml(musicXml) {
  return withToolkit({ inputFrom: 'musicxml', breaks: 'none', xmlIdSeed: CONVERSION_ID_SEED }, (toolkit) => {
    if (!loadMusicXml(toolkit, musicXml)) throw new Error('the file is not a complete MusicXML score');
    return { mei: toolkit.getMEI(), timemap: toolkit.renderToTimemap({ includeMeasures: true, includeRests: true }) };
  });
}

/** Engraves an MEI document with Verovio's `layoutOptions`, and returns one SVG document per page. */
export function renderSvgPages(mei, layoutOptions) {
  return withToolkit({ ...layoutOptions, xmlIdSeed: RENDERING_ID_SEED }, (toolkit) => {
    toolkit.loadData(mei);
    return Array.from({ length: toolkit.getPageCount() }, (_, pageIndex) => toolkit.renderToSVG(pageIndex + 1));
  });
}
