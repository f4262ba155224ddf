import { useOpenAssignments } from '../homework/homeworkQueries';

const hasScore = ({ content }) => Boolean(content.scorePdfMediaId || content.incipitMediaId);

/** Returns the query of the open assignments with sheet music between a session's two people, earliest due first. */
export default function useLessonScores({ teacherId, studentId }) {
  const query = useOpenAssignments(studentId);
  const assignments = query.data
    ?.filter((assignment) => assignment.teacherId === teacherId && hasScore(assignment))
    .sort((first, second) => first.dueAt - second.dueAt);
  return { ...query, data: assignments };
}
