import { useTranslation } from 'react-i18next';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import PanelGroup from '../ui/PanelGroup';
import SectionHeading from '../ui/SectionHeading';

const FEATURES = [
  { name: 'assign', icon: 'book-outline', tone: 'teal' },
  { name: 'invite', icon: 'people-outline', tone: 'blue' },
  { name: 'live', icon: 'call-outline', tone: 'amber' },
];

export default function IncludedFeatures() {
  const { t } = useTranslation('billing');
  return (
    <>
      <SectionHeading title={t('features.title')} />
      <PanelGroup>
        {FEATURES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`features.${name}.title`)}
            subtitle={t(`features.${name}.text`)}
          />
        ))}
      </PanelGroup>
    </>
  );
}
