import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SLOW_CALL_TIMEOUT_MS } from '../../config/timeouts';
import usePdfBridge from '../../hooks/library/usePdfBridge';
import useAdapters from '../../hooks/useAdapters';
import useTimeout from '../../hooks/useTimeout';
import { useColors } from '../../styles/themeHooks';
import PillButton from '../ui/PillButton';
import StateMessage from '../ui/StateMessage';
import StatusPill from '../ui/StatusPill';

// Never requested: it gives the page an origin for its worker.
const PAGE_URL = 'https://score.invalid/';

const WEB_VIEW_PROPS = {
  // A URL outside the whitelist would open in the browser instead of reaching onShouldStartLoadWithRequest.
  originWhitelist: ['*'],
  onShouldStartLoadWithRequest: ({ url }) => url === PAGE_URL || url === 'about:blank',
  setSupportMultipleWindows: false,
  allowsLinkPreview: false,
  textInteractionEnabled: false,
  nestedScrollEnabled: true,
};

function LoadingOverlay({ onRetry }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { hasElapsed } = useTimeout(SLOW_CALL_TIMEOUT_MS);
  return (
    <View style={[StyleSheet.absoluteFill, styles.loading]}>
      <ActivityIndicator aria-label={t('states.loading')} color={colors.primary} />
      {hasElapsed && <PillButton variant="outlined" label={t('actions.retry')} onPress={onRetry} />}
    </View>
  );
}

/** Shows the PDF file at the local `uri`, with no way to share, save or print it. */
export default function PdfFileView({ uri, onRetry }) {
  const { t } = useTranslation('library');
  const { WebView, pdfViewerHtml } = useAdapters();
  const colors = useColors();
  const { webViewRef, status, position, handleMessage, handleFailure } = usePdfBridge(uri);
  const source = useMemo(() => ({ html: pdfViewerHtml, baseUrl: PAGE_URL }), [pdfViewerHtml]);

  if (status === 'failed') {
    return (
      <StateMessage
        icon="document-outline"
        tone="red"
        title={t('score.failed')}
        actionLabel={t('actions.retry')}
        onAction={onRetry}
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
      {status === 'loading' && <LoadingOverlay onRetry={onRetry} />}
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
  loading: { alignItems: 'center', justifyContent: 'center', gap: 16 },
  position: { position: 'absolute', left: 8, bottom: 8, pointerEvents: 'none' },
});
