import { StyleSheet, View } from 'react-native';
import useSession from '../../hooks/useSession';
import { formatRelativeDay } from '../../utils/dates';
import StatusPill from '../ui/StatusPill';
import MessageBubble from './MessageBubble';
import RefusedMessageActions from './RefusedMessageActions';
import { describeDelivery, getSenderName } from './threadLabels';

export default function MessageRow({ row, link, now }) {
  const { userId } = useSession();
  const isOwn = row.senderId === userId;
  return (
    <View style={row.startsGroup ? styles.firstInGroup : styles.inGroup}>
      {row.startsDay && (
        <View style={styles.day}>
          <StatusPill label={formatRelativeDay(row.sentAt, now)} />
        </View>
      )}
      <MessageBubble
        text={row.text}
        senderName={row.startsGroup && !isOwn ? getSenderName(link, row.senderId, userId) : null}
        caption={describeDelivery(link, row, userId)}
        isOwn={isOwn}
      />
      {row.deliveryState === 'refused' && <RefusedMessageActions entryId={row.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  firstInGroup: { paddingTop: 12 },
  inGroup: { paddingTop: 4 },
  day: { alignItems: 'center', paddingBottom: 12 },
});
