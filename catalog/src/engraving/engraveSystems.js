import svgpath from 'svgpath';
import { flattenLabels, flattenShapes, measurePath } from './flattenSvg.js';
import { insertLineBreaks } from './lineBreaks.js';
import { renderSvgPages } from './verovioToolkit.js';
import { findElements, findGroups, hasClass, listAncestors, parseXml, readNumber } from './xml.js';

// Verovio's options are in page units, and its SVG has ten drawing units to each.
const DRAWING_UNITS_PER_PAGE_UNIT = 10;
const STAFF_SPACE = 180;
const SINGLE_STAFF_PAGE = { pageWidth: 800, pageMarginLeft: 2, maxColumnsPerLine: 23 };
const GRAND_STAFF_PAGE = { pageWidth: 880, pageMarginLeft: 28, maxColumnsPerLine: 25 };
const PHONE_LAYOUT = {
  breaks: 'encoded',
  pageMarginRight: 2,
  spacingLinear: 0.16,
  spacingNonLinear: 0.56,
  spacingStaff: 8,
  lyricSize: 3.2,
  lyricWordSpace: 2,
  lyricTopMinMargin: 3,
  svgAdditionalAttribute: ['measure@n', 'staff@n'],
};

function joinShapes(shapes, { offsetX, offsetY }) {
  const path = svgpath(shapes.map((shape) => shape.path).join(''));
  return path.translate(offsetX, offsetY).rel().round(0).toString();
}

function findEnclosingGroup(element, className) {
  return listAncestors(element).find((ancestor) => hasClass(ancestor, className));
}

function findColoredNoteId({ element }) {
  return findEnclosingGroup(element, 'verse') ? undefined : findEnclosingGroup(element, 'note')?.getAttribute('id');
}

function measureStaffLines(group, shapes, offset) {
  const staves = findGroups(group, 'staff');
  const staffLines = shapes.filter(({ element }) => staves.includes(element.parentNode));
  return measurePath(joinShapes(staffLines, offset));
}

function describeGlyph(noteGroup, id, shapes, offset) {
  const noteShapes = shapes.filter((shape) => shape.noteId === noteGroup.getAttribute('id'));
  const headShapes = noteShapes.filter(({ element }) => findEnclosingGroup(element, 'notehead'));
  if (headShapes.length === 0) return [];
  const head = measurePath(joinShapes(headShapes, offset));
  return {
    id,
    x: Math.round((head.left + head.right) / 2),
    y: Math.round((head.top + head.bottom) / 2),
    staffIndex: readNumber(findEnclosingGroup(noteGroup, 'staff'), 'data-n') - 1,
    path: joinShapes(noteShapes, offset),
  };
}

/** Font glyphs, curves and straight shapes wind differently, so each kind is a path of its own. */
function getShapeKind({ element, path }) {
  if (element.tagName === 'use') return 'glyph';
  return /[CQ]/.test(path) ? 'curve' : 'straight';
}

function describeSystem(systemGroup, glyphIds, offsetX) {
  const shapes = flattenShapes(systemGroup).map((shape) => ({ ...shape, noteId: findColoredNoteId(shape) }));
  const labels = flattenLabels(systemGroup);
  const bounds = measurePath(shapes.map((shape) => shape.path).join(''));
  const top = Math.round(Math.min(bounds.top, ...labels.map((label) => label.y - 0.8 * label.fontSize)));
  const bottom = Math.round(Math.max(bounds.bottom, ...labels.map((label) => label.y + 0.25 * label.fontSize)));
  const offset = { offsetX, offsetY: -top };
  const staffBounds = measureStaffLines(systemGroup, shapes, offset);
  const uncoloredShapes = shapes.filter((shape) => !glyphIds.has(shape.noteId));

  return {
    height: bottom - top,
    staffTop: staffBounds.top,
    staffBottom: staffBounds.bottom,
    paths: ['straight', 'glyph', 'curve']
      .map((kind) => uncoloredShapes.filter((shape) => getShapeKind(shape) === kind))
      .map((kindShapes) => joinShapes(kindShapes, offset))
      .filter(Boolean),
    bars: findGroups(systemGroup, 'measure').map((measureGroup) => {
      const { left, right } = measureStaffLines(measureGroup, shapes, offset);
      return { bar: readNumber(measureGroup, 'data-n'), x: left, width: right - left };
    }),
    glyphs: findGroups(systemGroup, 'note')
      .filter((noteGroup) => glyphIds.has(noteGroup.getAttribute('id')))
      .flatMap((noteGroup) => describeGlyph(noteGroup, glyphIds.get(noteGroup.getAttribute('id')), shapes, offset)),
    labels: labels.map((label) => ({ ...label, x: label.x + offsetX, y: label.y - top })),
  };
}

/**
 * Engraves a score for a phone, and returns the `{ width, staffSpace, systems }` of a notation file.
 * `glyphIds` maps the MEI id of each played note to the id that its glyph gets.
 */
export function engraveSystems({ mei, timemap }, glyphIds) {
  const staffCount = findElements(findElements(parseXml(mei), 'measure')[0], 'staff').length;
  const { maxColumnsPerLine, ...page } = staffCount > 1 ? GRAND_STAFF_PAGE : SINGLE_STAFF_PAGE;
  const offsetX = page.pageMarginLeft * DRAWING_UNITS_PER_PAGE_UNIT;
  const svgPages = renderSvgPages(insertLineBreaks(mei, timemap, maxColumnsPerLine), { ...PHONE_LAYOUT, ...page });
  const systemGroups = svgPages.flatMap((svg) => findGroups(parseXml(svg), 'system'));
  // The app prints bar numbers itself, at a size that does not depend on the scale of the engraving.
  for (const barNumber of systemGroups.flatMap((group) => findGroups(group, 'mNum'))) {
    barNumber.parentNode.removeChild(barNumber);
  }
  return {
    width: page.pageWidth * DRAWING_UNITS_PER_PAGE_UNIT,
    staffSpace: STAFF_SPACE,
    systems: systemGroups.map((systemGroup) => describeSystem(systemGroup, glyphIds, offsetX)),
  };
}
