import usePreference from '../usePreference';
import useSubmittableForm from '../useSubmittableForm';

/** Like useSubmittableForm, for new content: it adds a title, a level and the instrument that was last saved. */
export default function useNewContentForm(schema, defaultValues, saveContent) {
  const [instrument, setInstrument] = usePreference('library.lastInstrument', null);
  return useSubmittableForm(schema, { title: '', instrument, level: null, ...defaultValues }, (values) => {
    setInstrument(values.instrument);
    return saveContent(values);
  });
}
