import { useCallback, useEffect, useState } from 'react';
import { readPinRecord, savePin, verifyPin } from '../../store/accounts/parentPin';
import useAdapters from '../useAdapters';

function getPinStatus(record) {
  if (record === undefined) return 'loading';
  if (record === null) return 'missing';
  return record.remainingAttempts > 0 ? 'set' : 'blocked';
}

/** The PIN of `userId` on this phone. `status` is `loading`, `missing`, `set` or `blocked`. */
export default function useParentPin(userId) {
  const { secureStorage } = useAdapters();
  const [record, setRecord] = useState();

  const reloadRecord = useCallback(async () => {
    // An unreadable PIN counts as missing, which leaves the password as the way in.
    setRecord(await readPinRecord(secureStorage, userId).catch(() => null));
  }, [secureStorage, userId]);

  useEffect(() => {
    reloadRecord();
  }, [reloadRecord]);

  async function replacePin(pin) {
    await savePin(secureStorage, userId, pin);
    await reloadRecord();
  }

  async function checkPin(pin) {
    const isCorrect = await verifyPin(secureStorage, userId, pin);
    await reloadRecord();
    return isCorrect;
  }

  return { status: getPinStatus(record), remainingAttempts: record?.remainingAttempts, replacePin, checkPin };
}
