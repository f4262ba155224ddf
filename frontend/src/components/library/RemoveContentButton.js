import { useTranslation } from 'react-i18next';
import useContentRemoval from '../../hooks/library/useContentRemoval';
import ConfirmDialog from '../ui/ConfirmDialog';
import PillButton from '../ui/PillButton';

/** Takes `content` out of the teacher's library after a question. Other props go to the PillButton. */
export default function RemoveContentButton({ content, ...buttonProps }) {
  const { t } = useTranslation('library');
  const { openDialog, dialogProps, isOwner } = useContentRemoval(content);
  const keyPrefix = isOwner ? 'removal.own' : 'removal.shared';
  return (
    <>
      <PillButton variant="danger" label={t(`${keyPrefix}.action`)} onPress={openDialog} {...buttonProps} />
      <ConfirmDialog
        destructive
        title={t(`${keyPrefix}.title`)}
        message={t(`${keyPrefix}.message`, { title: content.title, name: content.ownerName })}
        confirmLabel={t(`${keyPrefix}.confirm`)}
        {...dialogProps}
      />
    </>
  );
}
