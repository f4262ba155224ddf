import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/text';
import AttemptPlayer from '../audio/AttemptPlayer';
import ContentIcon from '../library/ContentIcon';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import { formatPassage } from './practiceText';

/** Names and plays the recording of an attempt that has no marks to show. */
export default function RecordingCard({ attempt, content }) {
  const { t } = useTranslation('practice');
  return (
    <Panel>
      <ListRow
        leading={<ContentIcon content={content} />}
        title={content.title}
        subtitle={joinDetails(formatPassage(t, attempt), t('result.playedAt', { tempoPct: attempt.tempoPct }))}
      />
      <AttemptPlayer attempt={attempt} label={t('feedback.attemptAudio')} />
    </Panel>
  );
}
