import { useTranslation } from 'react-i18next';
import { useParentLinks, useParentRemoval } from '../../hooks/accounts/useChildAccess';
import { useParentApprovals } from '../../hooks/accounts/useParentApprovals';
import { getFirstName } from '../../utils/names';
import ConfirmDialog from '../ui/ConfirmDialog';
import IconAction from '../ui/IconAction';
import InitialsAvatar from '../ui/InitialsAvatar';
import ListRow from '../ui/ListRow';
import PanelGroup from '../ui/PanelGroup';
import SectionHeading from '../ui/SectionHeading';
import ParentApprovalList from './ParentApprovalList';

/** `approval` is the viewer's own approval of this parent, when there is one. */
function OtherParentRow({ link: { parentName, studentName }, approval }) {
  const { t } = useTranslation('accounts');
  const removal = useParentRemoval(approval);
  const removeLabel = t('child.removeParent', { parentName });
  return (
    <>
      <ListRow
        leading={<InitialsAvatar name={parentName} />}
        title={parentName}
        subtitle={approval ? t('child.approvedByYou') : t('roles.parent')}
        trailing={
          approval && (
            <IconAction icon="remove-circle-outline" label={removeLabel} color="danger" onPress={removal.openDialog} />
          )
        }
      />
      <ConfirmDialog
        title={removeLabel}
        message={t('child.removeParentMessage', { parentName, name: getFirstName(studentName) })}
        confirmLabel={t('child.confirmRemove')}
        destructive
        {...removal.dialogProps}
      />
    </>
  );
}

/** The parents of the child in `link`, which is the viewer's own. */
export default function ChildParentSection({ link }) {
  const { t } = useTranslation('accounts');
  const { data: parentLinks = [] } = useParentLinks(link.studentId);
  const { data: approvals = [] } = useParentApprovals(link.studentId);
  const otherLinks = parentLinks.filter(({ id }) => id !== link.id);
  const findApproval = ({ parentId }) =>
    approvals.find(({ approvedBy, acceptedBy }) => approvedBy === link.parentId && acceptedBy === parentId);
  return (
    <>
      <SectionHeading title={t('child.parents')} />
      <PanelGroup>
        <ListRow
          leading={<InitialsAvatar name={link.parentName} />}
          title={link.parentName}
          subtitle={t('child.you')}
        />
        {otherLinks.map((otherLink) => (
          <OtherParentRow key={otherLink.id} link={otherLink} approval={findApproval(otherLink)} />
        ))}
      </PanelGroup>
      <ParentApprovalList studentId={link.studentId} />
    </>
  );
}
