import { nameEntrySchema } from '@etudio/domain';
import useSession from '../useSession';
import useSubmittableForm from '../useSubmittableForm';

export default function useNameForm(currentName, onDone) {
  const { writeQueue } = useSession();
  return useSubmittableForm(nameEntrySchema, { name: currentName }, async ({ name }) => {
    await writeQueue.enqueue({ kind: 'userUpdate', payload: { name }, orderKey: 'name' });
    onDone();
  });
}
