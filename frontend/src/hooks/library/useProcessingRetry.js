import { retryContentProcessing } from '../../api/contentService';
import useAsyncAction from '../useAsyncAction';
import useSession from '../useSession';

/** Returns the action that processes failed content again: `run({ feedbackEnabled })`. */
export default function useProcessingRetry(contentId) {
  const { client } = useSession();
  return useAsyncAction(({ feedbackEnabled }) => retryContentProcessing(client, { contentId, feedbackEnabled }));
}
