import { normalizeForSearch } from '@etudio/domain';
import { useState } from 'react';

const FILTERS = {
  active: (student) => student.active,
  overdue: (student) => student.overdueCount > 0,
  notPracticed: (student) => student.active && !student.hasPracticedThisWeek,
  archived: (student) => !student.active,
};

/** Narrows `students` by a named `filter` and by `searchText`, which is null while the search is closed. */
export default function useStudentFilter(students) {
  const [filter, setFilter] = useState('active');
  const [searchText, setSearchText] = useState(null);
  const matchesSearch = (student) =>
    !searchText || normalizeForSearch(student.studentName).includes(normalizeForSearch(searchText));
  return {
    students: students.filter(FILTERS[filter]).filter(matchesSearch),
    filter,
    setFilter,
    searchText,
    setSearchText,
  };
}
