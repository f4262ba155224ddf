import { useTranslation } from 'react-i18next';
import useNow from '../../hooks/useNow';
import { formatRelativeDay, formatTimeOfDay } from '../../utils/dates';
import { describeReason } from '../../utils/errors';
import { joinDetails } from '../../utils/text';
import AppText from '../ui/AppText';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import NoticeBanner from '../ui/NoticeBanner';
import Panel from '../ui/Panel';
import PillButton from '../ui/PillButton';
import Row from '../ui/Row';
import StatusPill from '../ui/StatusPill';

const ICONS_BY_KIND = {
  attempt: 'mic-outline',
  attemptDeletion: 'trash-outline',
  attemptRetry: 'refresh-outline',
  comment: 'chatbox-ellipses-outline',
  content: 'mic-outline',
  contentUpdate: 'create-outline',
  message: 'chatbubbles-outline',
  review: 'checkmark-done-outline',
  userUpdate: 'person-outline',
};

export default function UnsentWriteCard({ entry, onRetry, onDelete }) {
  const { t } = useTranslation();
  const now = useNow();
  const isRefused = entry.state === 'refused';
  const detail = entry.payload.title ?? entry.payload.text;
  return (
    <Panel>
      <ListRow
        leading={<IconTile icon={ICONS_BY_KIND[entry.kind]} />}
        title={t(`unsent.kinds.${entry.kind}`)}
        subtitle={joinDetails(formatRelativeDay(entry.createdAt, now), formatTimeOfDay(entry.createdAt))}
        pill={<StatusPill label={t(`unsent.states.${entry.state}`)} tone={isRefused ? 'red' : 'blue'} />}
      />
      {Boolean(detail) && <AppText selectable>{detail}</AppText>}
      {isRefused && (
        <>
          <NoticeBanner tone="red" message={describeReason(entry.errorReason)} />
          <Row wrap gap={8}>
            <PillButton grow variant="danger" label={t('actions.delete')} onPress={onDelete} />
            <PillButton grow label={t('actions.retry')} onPress={onRetry} />
          </Row>
        </>
      )}
    </Panel>
  );
}
