import useProfiles from './useProfiles';

/** Returns the open profile's `{ userId, role, client, files, mediaStore, mediaCache, writeQueue }`. */
export default function useSession() {
  return useProfiles().session;
}
