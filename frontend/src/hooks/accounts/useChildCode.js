import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { createChildCode } from '../../api/familyService';
import useAsyncAction from '../useAsyncAction';
import useNow from '../useNow';
import useSession from '../useSession';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

/** Asks for a child's sign-in code on mounting and on `renew`. `signInCode` is `{ code, expiresAt }`, or null. */
export default function useChildCode(studentId) {
  const { client } = useSession();
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const [signInCode, setSignInCode] = useState(null);
  const { run, isPending, error } = useAsyncAction(async () => {
    setSignInCode(null);
    setSignInCode(await createChildCode(client, studentId));
  });

  const renew = useLatestCallback(run);
  useEffect(() => {
    renew();
  }, [renew]);

  return { signInCode, isExpired: signInCode !== null && now >= signInCode.expiresAt, renew, isPending, error };
}
