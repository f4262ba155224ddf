import { createAppError } from '../../utils/errors';
import { createId } from '../../utils/ids';
import useAdapters from '../useAdapters';
import useAsyncAction from '../useAsyncAction';

/** Returns the action that opens the picker for `kind`, and calls `onChoose` with `{ id, uri, name, sizeBytes }`. */
export default function useFileChooser(kind, onChoose) {
  const { chooseFile, files } = useAdapters();
  return useAsyncAction(async () => {
    try {
      const file = await chooseFile(kind);
      // The size is read from the copy, because some Android providers report none.
      if (file) onChoose({ ...file, id: createId(), sizeBytes: await files.getSize(file.uri) });
    } catch (error) {
      throw createAppError('file-unreadable', error.message);
    }
  });
}
