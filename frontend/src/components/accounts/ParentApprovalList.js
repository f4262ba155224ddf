import { useTranslation } from 'react-i18next';
import { useApprovalActions, useParentApprovals } from '../../hooks/accounts/useParentApprovals';
import useSession from '../../hooks/useSession';
import { getFirstName } from '../../utils/names';
import AppText from '../ui/AppText';
import ErrorBanner from '../ui/ErrorBanner';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import NoticeBanner from '../ui/NoticeBanner';
import Panel from '../ui/Panel';
import PillButton from '../ui/PillButton';
import Row from '../ui/Row';

function ApprovalRequest({ approval }) {
  const { t } = useTranslation('accounts');
  const { approve, decline } = useApprovalActions(approval);
  const { email, teacherName, studentName } = approval;
  return (
    <Panel>
      <ListRow
        leading={<IconTile icon="person-add-outline" tone="blue" />}
        title={t('approvals.title')}
        subtitle={email}
      />
      <AppText size="small">{t('approvals.request', { teacherName, name: getFirstName(studentName) })}</AppText>
      <ErrorBanner error={approve.error ?? decline.error} />
      <Row wrap>
        <PillButton
          grow
          variant="outlined"
          label={t('approvals.decline')}
          loading={decline.isPending}
          onPress={decline.run}
        />
        <PillButton grow label={t('approvals.approve')} loading={approve.isPending} onPress={approve.run} />
      </Row>
    </Panel>
  );
}

function ApprovedNotice({ approval }) {
  const { t } = useTranslation('accounts');
  const { decline } = useApprovalActions(approval);
  return (
    <>
      <NoticeBanner
        icon="mail-outline"
        message={t('approvals.approved', { email: approval.email })}
        actionLabel={t('approvals.undo')}
        onAction={decline.run}
      />
      <ErrorBanner error={decline.error} />
    </>
  );
}

/** Teachers' requests to invite another parent of `studentId`, and this parent's approvals that are not yet accepted. */
export default function ParentApprovalList({ studentId }) {
  const { userId } = useSession();
  const { data: approvals = [] } = useParentApprovals(studentId);
  return approvals.map((approval) => {
    if (!approval.approvedBy) return <ApprovalRequest key={approval.id} approval={approval} />;
    const canUndo = approval.approvedBy === userId && !approval.acceptedBy;
    return canUndo && <ApprovedNotice key={approval.id} approval={approval} />;
  });
}
