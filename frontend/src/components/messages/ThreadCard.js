import { createMessagePreview } from '@etudio/domain';
import { isSameDay } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoredDraft } from '../../hooks/messages/useMessageDraft';
import useCompactLayout from '../../hooks/useCompactLayout';
import useSession from '../../hooks/useSession';
import { formatRelativeDay, formatTimeOfDay } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import AppText from '../ui/AppText';
import CountBadge from '../ui/CountBadge';
import InitialsAvatar from '../ui/InitialsAvatar';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import { getSenderName, getThreadTitle } from './threadLabels';

function formatSentAt(sentAt, now) {
  return isSameDay(sentAt, now) ? formatTimeOfDay(sentAt) : formatRelativeDay(sentAt, now);
}

function usePreview({ id, link, lastMessage, unreadCount }) {
  const { t } = useTranslation('messages');
  const { userId } = useSession();
  const [draft] = useStoredDraft(id);
  if (draft.trim() && link.active && unreadCount === 0) return t('list.draft', { text: createMessagePreview(draft) });
  if (!lastMessage) return t('list.noMessages');
  return t('list.preview', { sender: getSenderName(link, lastMessage.senderId, userId), text: lastMessage.text });
}

export default function ThreadCard({ summary, now, onPress }) {
  const { link, lastMessage, unreadCount } = summary;
  const { t } = useTranslation('messages');
  const { role } = useSession();
  const isCompact = useCompactLayout();
  const preview = usePreview(summary);
  const title = getThreadTitle(link, role);
  const time = lastMessage && formatSentAt(lastMessage.sentAt, now);
  const subject = joinDetails(
    role === 'parent' && getFirstName(link.studentName),
    t(`instruments.${link.instrument}`),
    !link.active && t('list.archived'),
  );
  const isUnread = unreadCount > 0;
  const label = [title, subject, preview].join(', ');

  return (
    <Panel aria-label={isUnread ? t('unreadLabel', { label, count: unreadCount }) : label} onPress={onPress}>
      <Row>
        <InitialsAvatar name={title} size={48} />
        <View style={styles.flexible}>
          <Row gap={8}>
            <AppText bold numberOfLines={isCompact ? 2 : 1} style={styles.flexible}>
              {title}
            </AppText>
            {!isCompact && (
              <AppText size="caption" color={isUnread ? 'primary' : 'secondaryText'} bold={isUnread}>
                {time}
              </AppText>
            )}
          </Row>
          <AppText size="caption" color="secondaryText">
            {joinDetails(subject, isCompact && time)}
          </AppText>
          <Row gap={8} style={styles.preview}>
            <AppText
              size="small"
              color={isUnread ? 'text' : 'secondaryText'}
              bold={isUnread}
              numberOfLines={2}
              style={styles.flexible}
            >
              {preview}
            </AppText>
            <CountBadge count={unreadCount} />
          </Row>
        </View>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  preview: { marginTop: 4 },
});
