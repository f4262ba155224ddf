import { useTranslation } from 'react-i18next';
import useTeacherSearch from '../../hooks/library/useTeacherSearch';
import { getFirstName } from '../../utils/names';
import FormField from '../forms/FormField';
import { EMAIL_INPUT_PROPS } from '../forms/TextField';
import ErrorBanner from '../ui/ErrorBanner';
import InitialsAvatar from '../ui/InitialsAvatar';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import PillButton from '../ui/PillButton';

/** Finds a teacher by email, and shows who it is before the lesson is shared. */
export default function TeacherSearch({ contentId }) {
  const { t } = useTranslation('library');
  const { search, colleague, share } = useTeacherSearch(contentId);
  return (
    <Panel>
      <FormField
        form={search.form}
        name="email"
        label={t('share.email')}
        hint={t('share.hint')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        enterKeyHint="search"
        onSubmitEditing={search.submit}
      />
      <ErrorBanner error={colleague ? share.error : search.error} />
      {colleague ? (
        <>
          <ListRow
            leading={<InitialsAvatar name={colleague.name} />}
            title={colleague.name}
            subtitle={colleague.email}
          />
          <PillButton
            label={t('share.shareWith', { name: getFirstName(colleague.name) })}
            loading={share.isPending}
            onPress={() => share.run()}
          />
        </>
      ) : (
        <PillButton icon="search" label={t('share.find')} loading={search.isPending} onPress={search.submit} />
      )}
    </Panel>
  );
}
