import useDeletedAccountCleanup from '../../hooks/accounts/useDeletedAccountCleanup';
import { useInviteLinks } from '../../hooks/accounts/useInviteLinks';
import useProfileSync from '../../hooks/accounts/useProfileSync';
import useSession from '../../hooks/useSession';

function ProfileListener() {
  useProfileSync();
  return null;
}

export default function AccountListener() {
  const { role } = useSession();
  useInviteLinks();
  useDeletedAccountCleanup();
  return role && <ProfileListener />;
}
