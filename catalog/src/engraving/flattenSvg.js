import svgpath from 'svgpath';
import { findElements, listAncestors, readNumber } from './xml.js';

// Accidentals inside text are private-use characters of a music font (SMuFL) that neither a phone nor a PDF has.
const TEXT_SIGNS = { '\uE260': '♭', '\uE261': '♮', '\uE262': '♯', '\uEA64': '♭', '\uEA65': '♮', '\uEA66': '♯' };
const PRIVATE_USE_CHARACTER = /\p{Private_Use}/gu;

function readPoints(text) {
  const numbers = (text.match(/-?[\d.]+/g) ?? []).map(Number);
  return Array.from({ length: numbers.length / 2 }, (_, index) => numbers.slice(2 * index, 2 * index + 2));
}

/** Overlapping outlines of one path cancel unless they wind alike, so polygons follow the direction of the glyphs. */
function outlinePolygon(points) {
  const signedArea = points.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    return sum + x * nextY - nextX * y;
  }, 0);
  return `M${(signedArea < 0 ? points.toReversed() : points).join('L')}Z`;
}

function outlineStroke(points, strokeWidth) {
  const segments = points.slice(1).map(([endX, endY], index) => {
    const [startX, startY] = points[index];
    const scale = strokeWidth / 2 / (Math.hypot(endX - startX, endY - startY) || 1);
    const [normalX, normalY] = [(startY - endY) * scale, (endX - startX) * scale];
    return outlinePolygon([
      [startX + normalX, startY + normalY],
      [endX + normalX, endY + normalY],
      [endX - normalX, endY - normalY],
      [startX - normalX, startY - normalY],
    ]);
  });
  return segments.join('');
}

const OUTLINERS = {
  use(element, definitions) {
    const glyphPaths = findElements(definitions.get(element.getAttribute('xlink:href').slice(1)), 'path');
    return glyphPaths.map((path) => svgpath(path.getAttribute('d')).transform(path.getAttribute('transform'))).join('');
  },
  path(element) {
    const data = element.getAttribute('d');
    const isCurve = /[CQ]/i.test(data);
    return isCurve ? `${data}Z` : outlineStroke(readPoints(data), readNumber(element, 'stroke-width'));
  },
  polyline: (element) => outlineStroke(readPoints(element.getAttribute('points')), readNumber(element, 'stroke-width')),
  polygon: (element) => outlinePolygon(readPoints(element.getAttribute('points'))),
  rect(element) {
    const [x, y, width, height] = ['x', 'y', 'width', 'height'].map((name) => readNumber(element, name));
    const corners = readPoints(`${x},${y} ${x + width},${y} ${x + width},${y + height} ${x},${y + height}`);
    const isFrame = element.getAttribute('fill-opacity') === '0';
    return isFrame
      ? outlineStroke([...corners, corners[0]], readNumber(element, 'stroke-width'))
      : outlinePolygon(corners);
  },
  ellipse(element) {
    if (element.getAttribute('fill-opacity') === '0') return '';
    const [x, y, radiusX, radiusY] = ['cx', 'cy', 'rx', 'ry'].map((name) => readNumber(element, name));
    const halfArc = `A${radiusX} ${radiusY} 0 0 1`;
    return `M${x - radiusX} ${y}${halfArc} ${x + radiusX} ${y}${halfArc} ${x - radiusX} ${y}Z`;
  },
};

function isVisible(element) {
  return listAncestors(element).every((ancestor) => ancestor.getAttribute('visibility') !== 'hidden');
}

/** Returns every shape in a group of Verovio's SVG as `{ element, path }`, with path data to be filled, not stroked. */
export function flattenShapes(group) {
  const defs = Array.from(group.ownerDocument.documentElement.childNodes).find((node) => node.tagName === 'defs');
  const definitions = new Map(findElements(defs, 'g').map((glyph) => [glyph.getAttribute('id'), glyph]));
  return findElements(group, '*')
    .filter((element) => element.tagName in OUTLINERS && isVisible(element))
    .map((element) => {
      const path = svgpath(OUTLINERS[element.tagName](element, definitions));
      const ancestors = listAncestors(element);
      for (const ancestor of ancestors.slice(0, ancestors.indexOf(group)))
        path.transform(ancestor.getAttribute('transform'));
      return { element, path: path.abs().round(0).toString() };
    })
    .filter(({ path }) => path);
}

/** Returns every text in a group of Verovio's SVG as `{ x, y, fontSize, anchor, text }`. */
export function flattenLabels(group) {
  const labels = findElements(group, 'text').map((element) => {
    const spans = findElements(element, 'tspan').filter((span) => findElements(span, 'tspan').length === 0);
    const text = spans.map((span) => span.textContent).join('');
    return {
      x: readNumber(element, 'x'),
      y: readNumber(element, 'y'),
      fontSize: Math.min(...spans.map((span) => readNumber(span, 'font-size'))),
      anchor: element.getAttribute('text-anchor') || 'start',
      text: text.replace(PRIVATE_USE_CHARACTER, (character) => TEXT_SIGNS[character] ?? '').trim(),
    };
  });
  return labels.filter((label) => label.text);
}

/** Returns the box around the points and control points of absolute path data. */
export function measurePath(path) {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  svgpath(path).iterate((segment, index, startX, startY) => {
    if (segment[0] === 'M') return;
    const controlPoints = 'CS'.includes(segment[0]) ? readPoints(segment.join(' ')) : [];
    for (const [x, y] of [[startX, startY], ...controlPoints]) {
      bounds.left = Math.min(bounds.left, x);
      bounds.right = Math.max(bounds.right, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.bottom = Math.max(bounds.bottom, y);
    }
  });
  return bounds;
}
