import { useContext } from 'react';
import { ProfileContext } from '../store/contexts';

/** Returns `{ profiles, session, openProfile, removeProfile }` for the accounts signed in on this phone. */
export default function useProfiles() {
  return useContext(ProfileContext);
}
