import { useSelector } from 'react-redux';
import { selectQueueEntries } from '../../store/queue/queueSlice';
import useConfirmedAction from '../useConfirmedAction';
import useSession from '../useSession';
import useOtherProfiles from './useOtherProfiles';
import useProfileRemoval from './useProfileRemoval';

/** Like useConfirmedAction, with the counts of what the profiles that sign out have not sent. */
export default function useSignOut() {
  const { userId } = useSession();
  const { signOutProfiles, dependentUserIds } = useProfileRemoval();
  const ownEntries = useSelector(selectQueueEntries);
  const dependents = useOtherProfiles().filter(({ profile }) => dependentUserIds.includes(profile.userId));
  const entries = [...ownEntries, ...dependents.flatMap(({ queueEntries }) => queueEntries)];
  const recordingCount = entries.filter(({ kind }) => kind === 'attempt').length;

  const signOut = useConfirmedAction(() => signOutProfiles([...dependentUserIds, userId]));
  return { ...signOut, recordingCount, otherWriteCount: entries.length - recordingCount };
}
