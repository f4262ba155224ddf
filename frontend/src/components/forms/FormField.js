import { useController } from 'react-hook-form';
import { describeReason } from '../../utils/errors';
import TextField from './TextField';

/** Binds a field `component` (TextField by default) to the value `name` of a `useSchemaForm` form. */
export default function FormField({ form, name, component: Field = TextField, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error && describeReason(fieldState.error.message);
  return <Field ref={ref} value={value} onChange={onChange} onBlur={onBlur} error={error} {...props} />;
}
