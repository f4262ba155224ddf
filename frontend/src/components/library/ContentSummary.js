import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useSession from '../../hooks/useSession';
import { joinDetails } from '../../utils/text';
import RecordingPlayer from '../audio/RecordingPlayer';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import StatusPill from '../ui/StatusPill';
import ContentIcon from './ContentIcon';
import { describeOrigin } from './contentLabels';
import { describeContentStatus } from './contentStatus';

/** A content item's title and facts, with the player of its reference audio. */
export default function ContentSummary({ content }) {
  const { t } = useTranslation('library');
  const { userId } = useSession();
  const { instrument, level, bpm } = content;
  return (
    <Panel>
      <Row>
        <ContentIcon content={content} size={52} />
        <View style={styles.heading}>
          <AppText role="heading" size="heading" bold>
            {content.title}
          </AppText>
          <AppText size="small" color="secondaryText">
            {joinDetails(content.composer, describeOrigin(content, userId))}
          </AppText>
        </View>
      </Row>
      <Row wrap gap={8}>
        <StatusPill {...describeContentStatus(content)} />
        <StatusPill label={t(`instruments.${instrument}`)} />
        {level && <StatusPill label={t('level', { level })} />}
        {bpm && <StatusPill label={t('detail.bpm', { bpm })} />}
      </Row>
      <RecordingPlayer
        mediaId={content.referenceMediaId}
        waveform={content.waveform}
        durationSec={content.durationSec}
        label={t('detail.reference')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
