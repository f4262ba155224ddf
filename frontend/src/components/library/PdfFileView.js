import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import usePdfBridge from '../../hooks/library/usePdfBridge';
import useAdapters from '../../hooks/useAdapters';
import { useColors } from '../../styles/themeHooks';
import StateMessage from '../ui/StateMessage';
import StatusPill from '../ui/StatusPill';

// Never requested: it gives the page an origin for its worker.
const PAGE_URL = 'https://score.invalid/';

const WEB_VIEW_PROPS = {
  // A URL outside the whitelist would open in the browser instead of reaching onShouldStartLoadWithRequest.
  originWhitelist: ['*'],
  onShouldStartLoadWithRequest: ({ url }) => url === PAGE_URL,
  setSupportMultipleWindows: false,
  allowsLinkPreview: false,
  textInteractionEnabled: false,
  nestedScrollEnabled: true,
};

/** Shows the PDF file at the local `uri`, with no way to share, save or print it. */
export default function PdfFileView({ uri }) {
  const { t } = useTranslation('library');
  const { WebView, pdfViewerHtml } = useAdapters();
  const colors = useColors();
  const { webViewRef, status, position, handleMessage, handleFailure, retry } = usePdfBridge(uri);
  const source = useMemo(() => ({ html: pdfViewerHtml, baseUrl: PAGE_URL }), [pdfViewerHtml]);

  if (status === 'failed') {
    return (
      <StateMessage
        icon="document-outline"
        tone="red"
        title={t('score.failed')}
        actionLabel={t('actions.retry')}
        onAction={retry}
      />
    );
  }
  return (
    <>
      <WebView
        ref={webViewRef}
        testID="score-pdf"
        source={source}
        onMessage={handleMessage}
        onError={handleFailure}
        onContentProcessDidTerminate={handleFailure}
        onRenderProcessGone={handleFailure}
        style={styles.webView}
        containerStyle={{ backgroundColor: colors.divider }}
        {...WEB_VIEW_PROPS}
      />
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('states.loading')} color={colors.primary} style={StyleSheet.absoluteFill} />
      )}
      {status === 'ready' && position?.pageCount > 1 && (
        <View style={styles.position}>
          <StatusPill tone="teal" label={t('score.position', position)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
  position: { position: 'absolute', left: 8, bottom: 8, pointerEvents: 'none' },
});
