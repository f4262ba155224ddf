import { readFileSync } from 'node:fs';

const VIEWER_FILE = new URL('../../frontend/src/adapters/library/generated/pdfViewer.json', import.meta.url);

/**
 * Loads the PDF viewer as the top-level document of `page`, as a phone's WebView does, and answers its requests from
 * `pdfBytes`. Returns the list that receives its messages.
 */
export async function openPdfViewer(page, pdfBytes) {
  const messages = [];
  await page.exposeFunction('answerMessage', (data) => {
    const message = JSON.parse(data);
    messages.push(message);
    const { type, requestId, offset, length } = message;
    if (type === 'getSize') return { requestId, result: pdfBytes.length };
    if (type === 'readBytes') return { requestId, result: pdfBytes.toString('base64', offset, offset + length) };
    return null;
  });
  await page.evaluate(() => {
    window.ReactNativeWebView = {
      async postMessage(data) {
        const response = await window.answerMessage(data);
        // This is how Android delivers a message; the preview's iframe covers the way of iOS.
        if (response) document.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(response) }));
      },
    };
  });
  await page.setContent(JSON.parse(readFileSync(VIEWER_FILE, 'utf8')).html);
  return messages;
}

/** Returns the fraction, 0-1, of the pixels of the locator `canvas` that are dark. */
export function measureDarkFraction(canvas) {
  return canvas.evaluate((element) => {
    const { data } = element.getContext('2d').getImageData(0, 0, element.width, element.height);
    let darkCount = 0;
    for (let offset = 0; offset < data.length; offset += 4) darkCount += data[offset] < 128;
    return darkCount / (element.width * element.height);
  });
}
