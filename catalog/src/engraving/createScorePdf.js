import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { flattenLabels, flattenShapes } from './flattenSvg.js';
import { insertLineBreaks } from './lineBreaks.js';
import { renderSvgPages } from './verovioToolkit.js';
import { findGroups, parseXml } from './xml.js';

// Verovio spaces text by the metrics of Times, which Tinos shares; unlike a PDF's built-in Times, it can spell Dvořák.
const FONT_PATH = createRequire(import.meta.url).resolve('@expo-google-fonts/tinos/400Regular/Tinos_400Regular.ttf');

// An A4 page, in points.
const PAGE = { width: 595, height: 842, sideMargin: 50, headingHeight: 120, footerHeight: 56 };
const POINTS_PER_PAGE_UNIT = 0.34;
const MAX_COLUMNS_PER_LINE = 43;
const POINTS_PER_DRAWING_UNIT = POINTS_PER_PAGE_UNIT / 10;
const CONTENT_WIDTH = PAGE.width - 2 * PAGE.sideMargin;
const PRINT_LAYOUT = {
  pageWidth: Math.round(CONTENT_WIDTH / POINTS_PER_PAGE_UNIT),
  pageHeight: Math.round((PAGE.height - PAGE.headingHeight - PAGE.footerHeight) / POINTS_PER_PAGE_UNIT),
  pageMarginTop: 0,
  pageMarginRight: 0,
  pageMarginBottom: 0,
  pageMarginLeft: 0,
  spacingSystem: 8,
  spacingLinear: 0.17,
  breaks: 'line',
  lyricSize: 3.8,
};

function drawTextLine(pdf, text, { y, fontSize, align }) {
  const options = { width: CONTENT_WIDTH, height: 1.5 * fontSize, align, ellipsis: true };
  pdf.fontSize(fontSize).text(text, PAGE.sideMargin, y, options);
}

function drawLabel(pdf, { x, y, fontSize, anchor, text }) {
  const plainText = text.replaceAll('♯', '#').replaceAll('♭', 'b');
  const anchorOffset = pdf.fontSize(fontSize).widthOfString(plainText) * { start: 0, middle: 0.5, end: 1 }[anchor];
  pdf.text(plainText, x - anchorOffset, y, { baseline: 'alphabetic', lineBreak: false });
}

function drawMusic(pdf, svg) {
  const [pageGroup] = findGroups(parseXml(svg), 'page-margin');
  pdf.save().translate(PAGE.sideMargin, PAGE.headingHeight).scale(POINTS_PER_DRAWING_UNIT);
  flattenShapes(pageGroup).forEach(({ path }) => pdf.path(path).fill());
  flattenLabels(pageGroup).forEach((label) => drawLabel(pdf, label));
  pdf.restore();
}

/** Engraves a score on A4 pages, and returns the bytes of the PDF. Equal input gives equal bytes. */
export function createScorePdf({ mei, timemap }, { title, composer, partName, publisher, bpm }) {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    font: FONT_PATH,
    info: { Title: title, CreationDate: new Date(0) },
  });
  const svgPages = renderSvgPages(insertLineBreaks(mei, timemap, MAX_COLUMNS_PER_LINE), PRINT_LAYOUT);
  svgPages.forEach((svg, pageIndex) => {
    pdf.addPage({ size: [PAGE.width, PAGE.height], margin: 0 });
    drawTextLine(pdf, title, { y: 46, fontSize: 22, align: 'center' });
    drawTextLine(pdf, `${partName} · ${bpm} bpm`, { y: 86, fontSize: 12, align: 'left' });
    drawTextLine(pdf, composer ?? '', { y: 86, fontSize: 12, align: 'right' });
    drawMusic(pdf, svg);
    const footer = svgPages.length > 1 ? `${publisher} · ${pageIndex + 1}/${svgPages.length}` : publisher;
    drawTextLine(pdf, footer, { y: PAGE.height - 40, fontSize: 9, align: 'center' });
  });
  pdf.end();
  return buffer(pdf);
}
