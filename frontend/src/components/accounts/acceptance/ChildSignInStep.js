import { useTranslation } from 'react-i18next';
import { useChildSignIn } from '../../../hooks/accounts/useInviteAcceptance';
import { getFirstName } from '../../../utils/names';
import SubmitScreenLayout from '../../forms/SubmitScreenLayout';
import StateMessage from '../../ui/StateMessage';

export default function ChildSignInStep({ code, studentName }) {
  const { t } = useTranslation('accounts');
  const { run: submit, isPending, error } = useChildSignIn(code);
  return (
    <SubmitScreenLayout
      title={t('code.title')}
      submitLabel={t('accept.childSubmit')}
      submission={{ submit, isPending, error }}
    >
      <StateMessage
        icon="musical-notes"
        title={t('accept.childHeading', { name: getFirstName(studentName) })}
        message={t('accept.childIntro')}
      />
    </SubmitScreenLayout>
  );
}
