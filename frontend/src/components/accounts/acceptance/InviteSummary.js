import { useTranslation } from 'react-i18next';
import { getFirstName } from '../../../utils/names';
import ListRow from '../../ui/ListRow';
import Panel from '../../ui/Panel';
import StatusPill from '../../ui/StatusPill';
import FormIntro from '../FormIntro';

export default function InviteSummary({ invite }) {
  const { t } = useTranslation('accounts');
  const { role, email, teacherName, studentName, instrument } = invite;
  return (
    <>
      <FormIntro
        personName={teacherName}
        title={t('accept.heading', { teacherName })}
        message={t(`accept.${role}`, { name: getFirstName(studentName) })}
      />
      <Panel>
        <ListRow
          title={t(`accept.roles.${role}`, { studentName })}
          subtitle={email}
          pill={<StatusPill tone="teal" label={t(`instruments.${instrument}`)} />}
        />
      </Panel>
    </>
  );
}
