import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import useLineFollower from '../../hooks/practice/useLineFollower';
import usePracticeSession from '../../hooks/practice/usePracticeSession';
import { SCREEN_CONTENT } from '../../styles/theme';
import ScreenLayout from '../ui/ScreenLayout';
import PracticeControls from './PracticeControls';
import PracticeNotices from './PracticeNotices';
import PracticeScore from './PracticeScore';

/** The Practice screen once its piece has loaded. */
export default function PracticeView({ piece }) {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const { assignment, content } = piece;
  const practice = usePracticeSession(piece);
  const { scrollProps, followLine } = useLineFollower();
  const progressAction = assignment && {
    icon: 'trending-up-outline',
    label: t('shortcuts.progress'),
    disabled: practice.recorder.isActive,
    onPress: () => navigation.navigate('AssignmentProgress', { assignmentId: assignment.id }),
  };

  return (
    <ScreenLayout
      title={content.title}
      action={progressAction}
      scrollable={false}
      offlineMessage={t('offline')}
      footer={<PracticeControls piece={piece} practice={practice} />}
    >
      <ScrollView contentContainerStyle={SCREEN_CONTENT} {...scrollProps}>
        <PracticeNotices assignment={assignment} settings={practice.settings} recorder={practice.recorder} />
        <PracticeScore
          content={content}
          notationQuery={practice.notationQuery}
          passage={practice.settings.passage}
          currentTimeSec={practice.currentTimeSec}
          onCurrentLineChange={followLine}
        />
      </ScrollView>
    </ScreenLayout>
  );
}
