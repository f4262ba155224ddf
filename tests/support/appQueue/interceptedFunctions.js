// A test's `client.functions` is a function that runs the callable in this process.
export * from '@firebase/functions';

export function httpsCallable(runOperation) {
  return async ({ operation, input }) => ({ data: await runOperation(operation, input) });
}
