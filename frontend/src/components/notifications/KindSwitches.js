import { listNotificationKinds } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import useMutedKinds from '../../hooks/notifications/useMutedKinds';
import SwitchField from '../forms/SwitchField';
import PanelGroup from '../ui/PanelGroup';

export default function KindSwitches({ user }) {
  const { t } = useTranslation('notifications');
  const [mutedKinds, setKindEnabled] = useMutedKinds(user);
  return (
    <PanelGroup>
      {listNotificationKinds(user.role).map((kind) => (
        <SwitchField
          key={kind}
          label={t(`kinds.${kind}`)}
          hint={t(`hints.${kind}`, { context: user.role })}
          value={!mutedKinds.includes(kind)}
          onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
        />
      ))}
    </PanelGroup>
  );
}
