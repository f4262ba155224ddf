import { createNotation } from '../src/engraving/createNotation.js';
import { convertAbcToMusicXml } from '../src/renderScore.js';

/** Returns an ABC tune whose unit note is a quarter that lasts one second. */
export function createAbc(body, { meter = '4/4', key = 'C', tempo = 'Q:1/4=60' } = {}) {
  return ['X:1', 'T:Test', `M:${meter}`, 'L:1/4', tempo, `K:${key}`, body].filter(Boolean).join('\n');
}

export function engraveAbc(abc, options) {
  return createNotation(convertAbcToMusicXml(abc), options).notation;
}

export function engraveBody(body, header) {
  return engraveAbc(createAbc(body, header));
}

export function listValues(items, field) {
  return items.map((item) => item[field]);
}
