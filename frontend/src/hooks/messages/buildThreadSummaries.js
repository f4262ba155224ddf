import { compareByStudentName, getThreadId, listThreadMembers, normalizeForSearch } from '@etudio/domain';

function compareSummaries(first, second) {
  return (
    (second.lastMessage?.sentAt ?? 0) - (first.lastMessage?.sentAt ?? 0) ||
    Number(second.link.active) - Number(first.link.active) ||
    compareByStudentName(first.link, second.link)
  );
}

function hasMemberNamed(link, searchText, userId) {
  const searchKey = normalizeForSearch(searchText);
  return listThreadMembers(link).some(({ id, name }) => id !== userId && normalizeForSearch(name).includes(searchKey));
}

/** Returns `{ id, link, lastMessage, unreadCount }` for each link that matches `searchText`, most recent first. */
export default function buildThreadSummaries({ links, threads, userId, searchText }) {
  const threadsById = new Map(threads.map((thread) => [thread.id, thread]));
  return links
    .filter((link) => hasMemberNamed(link, searchText, userId))
    .map((link) => {
      const id = getThreadId(link);
      const thread = threadsById.get(id);
      return { id, link, lastMessage: thread?.lastMessage, unreadCount: thread?.unreadCounts[userId] ?? 0 };
    })
    .sort(compareSummaries);
}
