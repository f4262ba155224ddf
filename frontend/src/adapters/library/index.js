import { WebView } from 'react-native-webview';
import { chooseFile } from './chooseFile';
// Written by scripts/buildPdfViewer.mjs.
import pdfViewer from './generated/pdfViewer.json';

export default { WebView, chooseFile, pdfViewerHtml: pdfViewer.html };
