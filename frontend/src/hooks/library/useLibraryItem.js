import useContent from './useContent';
import useQueuedContent from './useQueuedContent';

/** Like useContent, as the library shows the item: with this phone's unsent changes, and null once it is archived. */
export default function useLibraryItem(contentId) {
  const { queuedContents, applyQueuedEdit } = useQueuedContent();
  const queuedContent = queuedContents.find(({ id }) => id === contentId);
  const query = useContent(queuedContent ? null : contentId);
  if (queuedContent) return { ...query, data: queuedContent };
  if (!query.data) return query;
  return { ...query, data: query.data.archived ? null : applyQueuedEdit(query.data) };
}
