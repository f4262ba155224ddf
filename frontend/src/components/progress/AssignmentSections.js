import { sortByUrgency } from '@etudio/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenAssignments, usePastAssignments } from '../../hooks/homework/homeworkQueries';
import AssignmentRow from '../homework/AssignmentRow';
import LoadMoreButton from '../lists/LoadMoreButton';
import PanelGroup from '../ui/PanelGroup';
import QueryView from '../ui/QueryView';
import SectionHeading from '../ui/SectionHeading';

function AssignmentSection({ title, assignments }) {
  const navigation = useNavigation();
  if (assignments.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <PanelGroup>
        {assignments.map((assignment) => (
          <AssignmentRow
            key={assignment.id}
            stacked
            assignment={assignment}
            onPress={() => navigation.navigate('AssignmentProgress', { assignmentId: assignment.id })}
          />
        ))}
      </PanelGroup>
    </>
  );
}

/** A student's open assignments, then the past ones page by page. `placeholder` shows when there are none at all. */
export default function AssignmentSections({ studentId, placeholder }) {
  const { t } = useTranslation('progress');
  const openQuery = useOpenAssignments(studentId);
  const pastQuery = usePastAssignments(studentId);
  const pastAssignments = pastQuery.data ?? [];
  return (
    <QueryView queries={[openQuery]}>
      {(openAssignments) => (
        <>
          {openAssignments.length + pastAssignments.length === 0 && placeholder}
          <AssignmentSection title={t('sections.open')} assignments={sortByUrgency(openAssignments)} />
          <AssignmentSection title={t('sections.past')} assignments={pastAssignments} />
          <LoadMoreButton query={pastQuery} />
        </>
      )}
    </QueryView>
  );
}
