import { useTranslation } from 'react-i18next';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';

export default function AudioOnlyExplanation() {
  const { t } = useTranslation('library');
  return (
    <Panel>
      <ListRow
        leading={<IconTile icon="ear-outline" tone="blue" />}
        title={t('audioOnly.title')}
        subtitle={t('audioOnly.explanation')}
      />
    </Panel>
  );
}
