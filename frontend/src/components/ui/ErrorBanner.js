import { describeError } from '../../utils/errors';
import NoticeBanner from './NoticeBanner';

/** Shows `error` in the user's words, or nothing when there is none. */
export default function ErrorBanner({ error, ...props }) {
  if (!error) return null;
  return <NoticeBanner tone="red" message={describeError(error)} {...props} />;
}
