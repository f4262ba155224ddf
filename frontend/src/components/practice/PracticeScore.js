import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ScorePdfView from '../library/ScorePdfView';
import NotationView from '../notation/NotationView';
import Panel from '../ui/Panel';
import QueryView from '../ui/QueryView';
import SegmentedSwitch from '../ui/SegmentedSwitch';
import ListeningPanel from './ListeningPanel';

const NOTATION_PADDING = 12;

/** A publisher piece's engraving replaces its PDF. An upload's notation is a piano roll, which comes second to the PDF. */
function listScoreViews({ scorePdfMediaId, notationMediaId, lastBar }) {
  if (notationMediaId && lastBar !== null) return ['notation'];
  return [scorePdfMediaId && 'pdf', notationMediaId && 'notation'].filter(Boolean);
}

/** The music to play from. `onCurrentLineChange` receives a frame measured from the top of this component's parent. */
export default function PracticeScore({ content, notationQuery, passage, currentTimeSec, onCurrentLineChange }) {
  const { t } = useTranslation('practice');
  const panelTopRef = useRef(0);
  const [chosenView, setChosenView] = useState(null);
  const views = listScoreViews(content);
  const view = chosenView ?? views[0];
  const viewOptions = views.map((value) => ({ value, label: t(`views.${value}`) }));

  function handlePanelLayout({ nativeEvent }) {
    panelTopRef.current = nativeEvent.layout.y;
  }

  function handleLineChange({ y, height }) {
    onCurrentLineChange({ y: panelTopRef.current + NOTATION_PADDING + y, height });
  }

  if (!view) return <ListeningPanel content={content} currentTimeSec={currentTimeSec} />;
  return (
    <>
      {views.length > 1 && <SegmentedSwitch options={viewOptions} value={view} onChange={setChosenView} />}
      {view === 'pdf' && (
        <Panel style={styles.pdfPanel}>
          <ScorePdfView mediaId={content.scorePdfMediaId} />
        </Panel>
      )}
      {view === 'notation' && (
        <QueryView queries={[notationQuery]}>
          {(notation) => (
            <Panel onLayout={handlePanelLayout} style={styles.notationPanel}>
              <NotationView
                notation={notation}
                passage={passage}
                currentTimeSec={currentTimeSec}
                onCurrentLineChange={handleLineChange}
              />
            </Panel>
          )}
        </QueryView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pdfPanel: { flexGrow: 1, minHeight: 240, padding: 0, overflow: 'hidden' },
  notationPanel: { paddingVertical: NOTATION_PADDING },
});
