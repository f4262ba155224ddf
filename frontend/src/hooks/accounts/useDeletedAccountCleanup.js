import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import clearDeletedAccountWrites from '../../store/accounts/clearDeletedAccountWrites';
import { selectIsOnline } from '../../store/connectionSlice';
import useAdapters from '../useAdapters';
import useProfiles from '../useProfiles';

/** Erases what signed-out users left on this phone once their accounts are deleted. */
export default function useDeletedAccountCleanup() {
  const adapters = useAdapters();
  const { profiles } = useProfiles();
  const isOnline = useSelector(selectIsOnline);

  useEffect(() => {
    // A failure keeps everything, and the next launch or reconnection asks again.
    if (isOnline) clearDeletedAccountWrites(adapters, profiles).catch(() => null);
  }, [adapters, isOnline, profiles]);
}
