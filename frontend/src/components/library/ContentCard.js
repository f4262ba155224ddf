import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useSession from '../../hooks/useSession';
import { joinDetails } from '../../utils/text';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import StatusPill from '../ui/StatusPill';
import ContentIcon from './ContentIcon';
import ContentIncipit from './ContentIncipit';
import { describeContentDetails, describeOrigin } from './contentLabels';
import { describeContentStatus } from './contentStatus';

function ContentCard({ content, onPress }) {
  const { t } = useTranslation('library');
  const { userId } = useSession();
  const byline = content.composer ?? describeOrigin(content, userId);
  const details = describeContentDetails(content);
  const status = describeContentStatus(content);
  return (
    <Panel
      aria-label={t('list.cardLabel', { title: content.title, instrument: t(`instruments.${content.instrument}`) })}
      accessibilityHint={joinDetails(status.label, byline, details)}
      onPress={() => onPress(content)}
      style={styles.card}
    >
      <ListRow
        leading={<ContentIcon content={content} />}
        title={content.title}
        subtitle={`${byline}\n${details}`}
        pill={<StatusPill {...status} />}
      />
      {content.incipitMediaId && <ContentIncipit content={content} />}
    </Panel>
  );
}

export default memo(ContentCard);

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 8 },
});
