import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS } from '../../styles/theme';
import IconAction from '../ui/IconAction';
import Panel from '../ui/Panel';
import ScorePdfView from './ScorePdfView';

/** The card that fills the rest of a content item's detail with its score. */
export default function ScorePanel({ content }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const openFullScreen = () => navigation.navigate('Score', { contentId: content.id });
  return (
    <Panel style={styles.panel}>
      <ScorePdfView mediaId={content.scorePdfMediaId} style={styles.score} />
      <View style={styles.expand}>
        <IconAction
          icon="expand-outline"
          label={t('score.expand')}
          color="primary"
          fill="primaryTint"
          onPress={openFullScreen}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, minHeight: 320, padding: 0 },
  score: { borderRadius: CARD_RADIUS },
  expand: { position: 'absolute', top: 4, right: 4 },
});
