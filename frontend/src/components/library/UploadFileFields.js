import FormField from '../forms/FormField';
import FileField from './FileField';

/** "Minuet in G" for "Minuet_in_G.PDF". */
function suggestTitle(fileName) {
  return fileName.replace(/\.pdf$/i, '').replaceAll('_', ' ');
}

/** The score and audio fields of the upload form. A file's size is checked as soon as it is chosen. */
export default function UploadFileFields({ form }) {
  function changeFile(kind, file) {
    form.clearErrors(kind);
    form.setValue(kind, file, { shouldDirty: true, shouldValidate: file !== null });
  }

  function handlePdfChange(file) {
    changeFile('pdf', file);
    if (file && !form.getValues('title')) form.setValue('title', suggestTitle(file.name), { shouldValidate: true });
  }

  const handleAudioChange = (file) => changeFile('audio', file);
  return (
    <>
      <FormField form={form} name="pdf" kind="pdf" component={FileField} onChange={handlePdfChange} />
      <FormField form={form} name="audio" kind="audio" component={FileField} onChange={handleAudioChange} />
    </>
  );
}
