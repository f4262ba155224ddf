import { passwordEntrySchema } from '@etudio/domain';
import useSubmittableForm from '../../hooks/useSubmittableForm';
import { getErrorReason } from '../../utils/errors';
import ErrorBanner from '../ui/ErrorBanner';
import PillButton from '../ui/PillButton';
import PasswordField from './PasswordField';

/** Asks for the password of an account that is already known, and passes it to the async `onSubmit`. */
export default function PasswordForm({ submitLabel, destructive = false, onSubmit }) {
  const { form, submit, isPending, error } = useSubmittableForm(passwordEntrySchema, { password: '' }, handleSubmit);

  async function handleSubmit({ password }) {
    try {
      await onSubmit(password);
    } catch (submitError) {
      if (getErrorReason(submitError) !== 'wrong-credentials') throw submitError;
      form.setError('password', { message: 'password-wrong' });
    }
  }

  return (
    <>
      <PasswordField form={form} onSubmitEditing={destructive ? undefined : submit} />
      <ErrorBanner error={error} />
      <PillButton
        label={submitLabel}
        variant={destructive ? 'danger' : 'filled'}
        loading={isPending}
        onPress={submit}
      />
    </>
  );
}
