import { listCoachingTips } from '@etudio/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaJson } from '../../hooks/useMediaFile';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import PanelGroup from '../ui/PanelGroup';
import SectionHeading from '../ui/SectionHeading';
import { formatFinding, formatInlinePassage } from './practiceText';

function TipRow({ tip, onPractice }) {
  const { t } = useTranslation('practice');
  const { drill } = tip;
  const title = formatFinding(t, 'tips', tip);
  const subtitle = drill.hasMetronome
    ? t('tips.withMetronome', { tempoPct: drill.tempoPct })
    : t('tips.loop', { tempoPct: drill.tempoPct, passage: formatInlinePassage(t, drill) });
  return (
    <ListRow
      leading={<IconTile icon="bulb-outline" tone="amber" />}
      title={title}
      subtitle={subtitle}
      onPress={onPractice && (() => onPractice(drill))}
    />
  );
}

/** What to fix in a scored attempt, or praise. `onPractice` receives a tip's drill; a parent's view has none. */
export default function CoachingTips({ attempt, content, onPractice }) {
  const { t } = useTranslation('practice');
  const { data: notation } = useMediaJson(content.notationMediaId);
  const tips = useMemo(() => notation && listCoachingTips(attempt, notation), [attempt, notation]);
  if (!tips) return null;
  return (
    <>
      {!onPractice && <SectionHeading title={t('tips.parentHeading')} />}
      <PanelGroup>
        {tips.map((tip, index) => (
          <TipRow key={index} tip={tip} onPractice={onPractice} />
        ))}
        {tips.length === 0 && (
          <ListRow
            leading={<IconTile icon="star" tone="green" />}
            title={t('tips.cleanTitle')}
            subtitle={t('tips.clean')}
          />
        )}
      </PanelGroup>
    </>
  );
}
