import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import NoticeBanner from '../ui/NoticeBanner';
import ActionRow from './ActionRow';
import PasswordForm from './PasswordForm';

/** A row that explains a deletion, asks for the password, and passes it to the async `onDelete`. */
export default function DeletionRow({ title, message, warning, onDelete }) {
  const { t } = useTranslation('accounts');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionRow icon="trash-outline" title={title} destructive onPress={() => setIsOpen(true)} />
      <BottomSheet visible={isOpen} title={title} onDismiss={() => setIsOpen(false)}>
        <AppText color="secondaryText">{message}</AppText>
        {warning && <NoticeBanner tone="amber" message={warning} />}
        <PasswordForm submitLabel={t('deletion.confirm')} destructive onSubmit={onDelete} />
      </BottomSheet>
    </>
  );
}
