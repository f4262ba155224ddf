import { useTranslation } from 'react-i18next';
import useAdapters from '../../hooks/useAdapters';
import useAsyncAction from '../../hooks/useAsyncAction';
import useSession from '../../hooks/useSession';
import ErrorBanner from '../ui/ErrorBanner';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import PillButton from '../ui/PillButton';
import Row from '../ui/Row';

/** Says what alerts are for before the phone asks for permission, which iOS does only once. */
export default function PermissionCard({ onDismiss }) {
  const { t } = useTranslation('notifications');
  const { role } = useSession();
  const { notifications } = useAdapters();
  const request = useAsyncAction(() => notifications.requestPermission());
  return (
    <Panel>
      <ListRow
        leading={<IconTile icon="notifications-outline" tone="amber" />}
        title={t(`prompt.titles.${role}`)}
        subtitle={t(`prompt.messages.${role}`)}
      />
      <ErrorBanner error={request.error} />
      <Row wrap gap={8}>
        {onDismiss && <PillButton grow variant="text" label={t('prompt.dismiss')} onPress={onDismiss} />}
        <PillButton
          grow
          variant="outlined"
          label={t('prompt.allow')}
          loading={request.isPending}
          onPress={request.run}
        />
      </Row>
    </Panel>
  );
}
