import { buffer } from 'node:stream/consumers';
import { createLargestScannedScore, createScannedScore, SCAN_ENCODINGS } from '@etudio/dev/fixtures/scannedScore.js';
import { expect, test } from '@playwright/test';
import PDFDocument from 'pdfkit';
import { measureDarkFraction, openPdfViewer } from '../support/pdfViewer.js';

test.use({ isMobile: true, hasTouch: true, deviceScaleFactor: 2 });

for (const encoding of SCAN_ENCODINGS) {
  test(`the PDF viewer draws a score scanned as ${encoding}`, async ({ page }) => {
    await openPdfViewer(page, await createScannedScore({ encoding }));

    const darkFraction = await measureDarkFraction(page.locator('canvas'));

    expect(darkFraction).toBeGreaterThan(0.01);
    expect(darkFraction).toBeLessThan(0.2);
  });
}

test('the PDF viewer draws text in a standard font that the file does not embed', async ({ page }) => {
  const warnings = [];
  page.on('console', (message) => warnings.push(message.text()));
  const pdf = new PDFDocument();
  pdf.font('ZapfDingbats').fontSize(200).text('nn').end();

  await openPdfViewer(page, await buffer(pdf));

  expect(await measureDarkFraction(page.locator('canvas'))).toBeGreaterThan(0.05);
  expect(warnings).toEqual([]);
});

test('the PDF viewer reaches the last page of a 20 MB scan and holds only the pages near it', async ({ page }) => {
  await openPdfViewer(page, await createLargestScannedScore());
  const lastPage = page.locator('section').last();
  await page.locator('canvas').first().waitFor();

  await lastPage.scrollIntoViewIfNeeded();

  expect(await measureDarkFraction(lastPage.locator('canvas'))).toBeGreaterThan(0.01);
  await expect(page.locator('canvas')).toHaveCount(3);
});

test('the PDF viewer redraws a page at a higher resolution after a pinch', async ({ page, context }) => {
  await openPdfViewer(page, await createScannedScore());
  const readCanvasWidth = () => page.locator('canvas').evaluate((canvas) => canvas.width);
  const initialWidth = await readCanvasWidth();
  const devTools = await context.newCDPSession(page);

  await devTools.send('Input.synthesizePinchGesture', { x: 195, y: 300, scaleFactor: 2 });

  await expect.poll(readCanvasWidth).toBeGreaterThan(1.5 * initialWidth);
});

test('the PDF viewer reports a file that it cannot open', async ({ page }) => {
  const messages = await openPdfViewer(page, Buffer.from('not a PDF'));

  await expect.poll(() => messages.at(-1)?.type).toBe('failed');
});
