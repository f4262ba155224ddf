import { useTranslation } from 'react-i18next';
import { formatClock } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import ContentIcon from '../library/ContentIcon';
import ListRow from '../ui/ListRow';

export default function ContentRow({ content, onPress }) {
  const { t } = useTranslation('homework');
  const length = content.lastBar
    ? t('bars.count', { count: content.lastBar })
    : content.durationSec && formatClock(content.durationSec);
  return (
    <ListRow
      leading={<ContentIcon content={content} />}
      title={content.title}
      subtitle={joinDetails(t(`instruments.${content.instrument}`), length)}
      onPress={onPress}
    />
  );
}
