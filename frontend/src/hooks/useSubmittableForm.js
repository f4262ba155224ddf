import useAsyncAction from './useAsyncAction';
import useSchemaForm from './useSchemaForm';

/** Returns `{ form, submit, isPending, error }`. `submit` validates the form and passes its values to `action`. */
export default function useSubmittableForm(schema, defaultValues, action) {
  const form = useSchemaForm(schema, defaultValues);
  const { run, isPending, error } = useAsyncAction(action);
  return { form, submit: () => form.handleSubmit(run)(), isPending, error };
}
