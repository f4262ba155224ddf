import { useRef } from 'react';
import { createId } from '../utils/ids';

/** Returns `getRequestId(input)`, which repeats its id while `input` is unchanged, so that a retry creates nothing twice. */
export default function useRequestId() {
  const lastRequestRef = useRef(null);

  return function getRequestId(input) {
    const inputKey = JSON.stringify(input);
    if (lastRequestRef.current?.inputKey !== inputKey) lastRequestRef.current = { inputKey, id: createId() };
    return lastRequestRef.current.id;
  };
}
