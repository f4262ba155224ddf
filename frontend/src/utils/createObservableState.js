/** Returns state that lives outside React, in the form that useSyncExternalStore reads. */
export default function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,
    update(changes) {
      state = { ...state, ...changes };
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
