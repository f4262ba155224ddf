import { useEffect, useState } from 'react';
import { readProfileSummary } from '../../store/accounts/profileSummaries';
import useProfiles from '../useProfiles';

/** Returns `{ profile, name, queueEntries }` for each profile on this phone that is not open. */
export default function useOtherProfiles() {
  const { profiles, session } = useProfiles();
  const [summaries, setSummaries] = useState([]);

  useEffect(() => {
    let isCurrent = true;
    const otherProfiles = profiles.filter(({ userId }) => userId !== session.userId);
    Promise.all(otherProfiles.map(readProfileSummary)).then((result) => isCurrent && setSummaries(result));
    return () => {
      isCurrent = false;
    };
  }, [profiles, session.userId]);

  return summaries;
}
