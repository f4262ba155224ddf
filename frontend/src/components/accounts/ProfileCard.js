import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useNameForm from '../../hooks/accounts/useNameForm';
import useQueuedWrites from '../../hooks/useQueuedWrites';
import BottomSheet from '../ui/BottomSheet';
import IconAction from '../ui/IconAction';
import InitialsAvatar from '../ui/InitialsAvatar';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import PillButton from '../ui/PillButton';
import NameField from './NameField';

function NameSheet({ name, onDismiss }) {
  const { t } = useTranslation('accounts');
  const { form, submit, isPending } = useNameForm(name, onDismiss);
  return (
    <BottomSheet visible title={t('account.editName')} onDismiss={onDismiss}>
      <NameField form={form} onSubmitEditing={submit} />
      <PillButton label={t('actions.save')} loading={isPending} onPress={submit} />
    </BottomSheet>
  );
}

export default function ProfileCard({ user }) {
  const { t } = useTranslation('accounts');
  const [isEditing, setIsEditing] = useState(false);
  const queuedRename = useQueuedWrites('userUpdate').findLast(
    ({ state, payload }) => state === 'waiting' && payload.name,
  );
  const name = queuedRename?.payload.name ?? user.name;
  return (
    <>
      <Panel>
        <ListRow
          leading={<InitialsAvatar name={name} size={56} />}
          title={name}
          subtitle={user.email ?? t(`roles.${user.role}`)}
          trailing={
            <IconAction
              icon="pencil"
              label={t('account.editName')}
              color="primary"
              fill="primaryTint"
              onPress={() => setIsEditing(true)}
            />
          }
        />
      </Panel>
      {isEditing && <NameSheet name={name} onDismiss={() => setIsEditing(false)} />}
    </>
  );
}
