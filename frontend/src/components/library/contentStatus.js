import i18n from '../../locales/i18n';

const TONES_BY_STATUS = {
  queued: 'amber',
  refused: 'red',
  processing: 'amber',
  failed: 'red',
  audioOnly: 'blue',
  feedback: 'teal',
  noFeedback: 'gray',
};

function getContentStatus({ processing, source, feedbackEnabled }) {
  if (processing !== 'ready') return processing;
  if (source === 'audioOnly') return 'audioOnly';
  return feedbackEnabled ? 'feedback' : 'noFeedback';
}

/** Returns the `label` and `tone` of a content item's StatusPill. */
export function describeContentStatus(content) {
  const status = getContentStatus(content);
  return { label: i18n.t(`library:statuses.${status}`), tone: TONES_BY_STATUS[status] };
}
