import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import useLessonScores from '../../hooks/live/useLessonScores';
import { useMediaJson } from '../../hooks/useMediaFile';
import ScorePdfView from '../library/ScorePdfView';
import NotationView from '../notation/NotationView';
import ChoiceChip from '../ui/ChoiceChip';
import IconAction from '../ui/IconAction';
import Panel from '../ui/Panel';
import QueryView from '../ui/QueryView';
import Row from '../ui/Row';
import StateMessage from '../ui/StateMessage';

function EngravedScore({ assignment: { content, barRange } }) {
  const notationFile = useMediaJson(content.notationMediaId);
  return (
    <ScrollView contentContainerStyle={styles.notation}>
      <QueryView queries={[notationFile]}>
        {(notation) => <NotationView notation={notation} passage={{ barRange }} />}
      </QueryView>
    </ScrollView>
  );
}

function AssignedScore({ assignment }) {
  const { t } = useTranslation('live');
  if (!assignment)
    return <StateMessage icon="musical-notes-outline" title={t('score.emptyTitle')} message={t('score.empty')} />;
  // Only engraved notation has an incipit. An upload's notation is a piano roll, so its PDF is the score.
  if (assignment.content.incipitMediaId) return <EngravedScore assignment={assignment} />;
  return <ScorePdfView mediaId={assignment.content.scorePdfMediaId} />;
}

/** The sheet music of the student's open assignments, inside a call. */
export default function LessonScorePanel({ session, onClose }) {
  const { t } = useTranslation('live');
  const assignments = useLessonScores(session);
  const [selectedId, setSelectedId] = useState(null);
  const selected = assignments.data?.find(({ id }) => id === selectedId) ?? assignments.data?.[0];
  return (
    <Panel style={styles.panel}>
      <Row gap={0} style={styles.toolbar}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
          {assignments.data?.map(({ id, content }) => (
            <ChoiceChip
              key={id}
              label={content.title}
              selected={id === selected.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </ScrollView>
        <IconAction icon="close" label={t('score.close')} onPress={onClose} />
      </Row>
      <QueryView queries={[assignments]} padded>
        {() => <AssignedScore key={selected?.id} assignment={selected} />}
      </QueryView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, padding: 0, gap: 0, overflow: 'hidden' },
  toolbar: { padding: 4 },
  chips: { paddingHorizontal: 8, gap: 8 },
  notation: { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 16 },
});
