import { createContext, useContext } from 'react';

export const LiveLessonContext = createContext(null);

/**
 * Returns `{ call, setCall }`. `call` is null, or the `{ session, room }` that covers the screen; its `room` is null
 * until this phone has joined.
 */
export default function useLiveLesson() {
  return useContext(LiveLessonContext);
}
