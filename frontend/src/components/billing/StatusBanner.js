import { useTranslation } from 'react-i18next';
import { formatFullDate } from '../../utils/dates';
import NoticeBanner from '../ui/NoticeBanner';
import { STATUS_STYLES } from './statusStyles';

export default function StatusBanner({ subscription, status, ...props }) {
  const { t } = useTranslation('billing');
  const date = subscription && formatFullDate(subscription.periodEnd);
  return <NoticeBanner {...STATUS_STYLES[status]} message={t(`banners.${status}`, { date })} {...props} />;
}
