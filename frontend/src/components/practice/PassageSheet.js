import { extendBarRange, hasNotesInPassage, normalizeBarRange } from '@etudio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BarRangeFields from '../forms/BarRangeFields';
import NotationView from '../notation/NotationView';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import NoticeBanner from '../ui/NoticeBanner';
import PillButton from '../ui/PillButton';
import Row from '../ui/Row';
import TimeRangeFields from './TimeRangeFields';

const WHOLE_PIECE = { barRange: null, timeRange: null };

/** Chooses bars, or a time range for a piece without them. */
export default function PassageSheet({ content, notation, initialPassage, onChoose, onDismiss }) {
  const { t } = useTranslation('practice');
  const [passage, setPassage] = useState(initialPassage);
  const { firstBar, lastBar, durationSec } = content;
  const hasBars = lastBar !== null;
  const isEmpty = Boolean(notation) && !hasNotesInPassage(passage, notation);
  const setBarRange = (barRange) => setPassage({ ...WHOLE_PIECE, barRange });
  const setTimeRange = (timeRange) => setPassage({ ...WHOLE_PIECE, timeRange });
  const handleBarPress = (bar) => setBarRange(normalizeBarRange(extendBarRange(passage.barRange, bar), content));

  const footer = (
    <>
      {hasBars && (
        <BarRangeFields firstBar={firstBar} lastBar={lastBar} value={passage.barRange} onChange={setBarRange} />
      )}
      {isEmpty && <NoticeBanner tone="red" message={t('passage.noNotes')} />}
      <Row wrap gap={8}>
        <PillButton grow variant="outlined" label={t('passage.reset')} onPress={() => onChoose(WHOLE_PIECE)} />
        <PillButton grow label={t('actions.done')} disabled={isEmpty} onPress={() => onChoose(passage)} />
      </Row>
    </>
  );
  return (
    <BottomSheet visible title={t('passage.title')} onDismiss={onDismiss} footer={footer}>
      <AppText color="secondaryText">{hasBars ? t('passage.barHint') : t('passage.timeHint')}</AppText>
      {hasBars && notation && <NotationView notation={notation} passage={passage} onBarPress={handleBarPress} />}
      {!hasBars && <TimeRangeFields durationSec={durationSec} value={passage.timeRange} onChange={setTimeRange} />}
    </BottomSheet>
  );
}
