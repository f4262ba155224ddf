import { NEW_CHILD } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useChildLinks from '../../../hooks/accounts/useChildLinks';
import { useOwnAccountForm } from '../../../hooks/accounts/useInviteAcceptance';
import { getFirstName } from '../../../utils/names';
import FieldFrame from '../../forms/FieldFrame';
import FormField from '../../forms/FormField';
import SubmitScreenLayout from '../../forms/SubmitScreenLayout';
import IconTile from '../../ui/IconTile';
import InitialsAvatar from '../../ui/InitialsAvatar';
import OptionRow from '../../ui/OptionRow';
import Panel from '../../ui/Panel';
import QueryView from '../../ui/QueryView';
import ConsentField from './ConsentField';
import InviteSummary from './InviteSummary';

const PICTURE_SIZE = 36;

function ChildField({ invite, value, onChange, error }) {
  const { t } = useTranslation('accounts');
  const childLinks = useChildLinks();
  return (
    <FieldFrame label={t('accept.childQuestion')} error={error}>
      <QueryView queries={[childLinks]}>
        {(links) => (
          <View role="radiogroup">
            {links.map(({ studentId, studentName }) => (
              <OptionRow
                key={studentId}
                label={studentName}
                leading={<InitialsAvatar name={studentName} size={PICTURE_SIZE} />}
                checked={value === studentId}
                onPress={() => onChange(studentId)}
              />
            ))}
            <OptionRow
              label={t('accept.newChild', { name: getFirstName(invite.studentName) })}
              leading={<IconTile icon="add" size={PICTURE_SIZE} round />}
              checked={value === NEW_CHILD}
              onPress={() => onChange(NEW_CHILD)}
            />
          </View>
        )}
      </QueryView>
    </FieldFrame>
  );
}

export default function OwnAccountStep({ invite }) {
  const { t } = useTranslation('accounts');
  const asksForChild = invite.role === 'parent' && !invite.hasStudent;
  const { form, ...submission } = useOwnAccountForm(invite, asksForChild);
  return (
    <SubmitScreenLayout title={t('accept.title')} submitLabel={t('accept.submit')} submission={submission}>
      <InviteSummary invite={invite} />
      {invite.role === 'parent' && (
        <Panel>
          {asksForChild && <FormField form={form} name="childId" component={ChildField} invite={invite} />}
          <FormField form={form} name="hasConsent" component={ConsentField} invite={invite} />
        </Panel>
      )}
    </SubmitScreenLayout>
  );
}
