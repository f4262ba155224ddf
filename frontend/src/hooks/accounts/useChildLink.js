import useChildLinks from './useChildLinks';

/** Returns the query of the parent's link to `studentId`. Its `data` is null when there is none. */
export default function useChildLink(studentId) {
  const query = useChildLinks();
  return { ...query, data: query.data && (query.data.find((link) => link.studentId === studentId) ?? null) };
}
