import { searchLibrary } from '@etudio/domain';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { queryTeachersOfStudent } from '../../api/peopleService';
import useLiveQuery from '../useLiveQuery';
import useSession from '../useSession';

const SEARCH_DEBOUNCE_MS = 150;
const NO_FILTERS = { instrument: null, level: null, source: null };

/** Returns the instrument that a student studies if the library has pieces for it, or else null. */
function useStudiedInstrument(index) {
  const { userId, role } = useSession();
  const { data: links = [] } = useLiveQuery(role === 'student' && queryTeachersOfStudent(userId));
  const hasPieces = ({ instrument }) => index.some(({ content }) => content.instrument === instrument);
  return links.find((link) => link.active && hasPieces(link))?.instrument ?? null;
}

/** Holds the search text and the filters, and returns the content records of `index` that match them. */
export default function useLibrarySearch(index) {
  const [text, setText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');
  const [chosenFilters, setChosenFilters] = useState({});
  const studiedInstrument = useStudiedInstrument(index);
  const filters = useMemo(
    () => ({ ...NO_FILTERS, instrument: studiedInstrument, ...chosenFilters }),
    [chosenFilters, studiedInstrument],
  );
  const results = useMemo(
    () => searchLibrary(index, { ...filters, text: debouncedText }),
    [debouncedText, filters, index],
  );

  const scheduleSearch = useMemo(() => debounce(setDebouncedText, SEARCH_DEBOUNCE_MS), []);
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  function changeText(newText) {
    setText(newText);
    scheduleSearch(newText);
  }

  function clearSearch() {
    changeText('');
    scheduleSearch.flush();
    setChosenFilters(NO_FILTERS);
  }

  const changeFilter = (name, value) => setChosenFilters({ ...chosenFilters, [name]: value });
  const criteriaKey = JSON.stringify([debouncedText, filters]);
  return { text, changeText, filters, changeFilter, clearSearch, results, criteriaKey };
}
