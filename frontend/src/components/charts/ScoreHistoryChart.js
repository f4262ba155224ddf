import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { useColors } from '../../styles/themeHooks';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

const HEIGHT = 140;
const PADDING = 8;
const AXIS_WIDTH = 28;
const GRID_STEP = 20;
const MAX_SCORE = 100;
const LABEL_HEIGHT = 16;

/** Returns the grid's scores from 100 down to the step below `lowestScore`. */
function listGridScores(lowestScore) {
  const stepCount = Math.min(Math.max(Math.floor((MAX_SCORE - lowestScore) / GRID_STEP) + 1, 2), MAX_SCORE / GRID_STEP);
  return Array.from({ length: stepCount + 1 }, (_, index) => MAX_SCORE - index * GRID_STEP);
}

function ChartLabel(props) {
  return <AppText size="caption" color="secondaryText" allowFontScaling={false} {...props} />;
}

/** A line of `scores`, oldest first, with an optional `targetScore`. */
export default function ScoreHistoryChart({ scores, targetScore, startLabel, endLabel }) {
  const { t } = useTranslation('progress');
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const hasTarget = targetScore !== undefined;
  const gridScores = listGridScores(Math.min(...scores, targetScore ?? MAX_SCORE));
  const minScore = gridScores.at(-1);

  const getY = (score) => PADDING + ((HEIGHT - 2 * PADDING) * (MAX_SCORE - score)) / (MAX_SCORE - minScore);
  const getX = (index) =>
    AXIS_WIDTH + PADDING + (width - AXIS_WIDTH - 2 * PADDING) * (scores.length > 1 ? index / (scores.length - 1) : 0.5);
  const getLineProps = (score) => ({ x1: AXIS_WIDTH, x2: width, y1: getY(score), y2: getY(score) });
  const linePoints = scores.map((score, index) => `${getX(index)},${getY(score)}`).join(' ');
  const areaPoints = `${getX(0)},${getY(minScore)} ${linePoints} ${getX(scores.length - 1)},${getY(minScore)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.description', { scores: scores.join(', ') })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Polygon points={areaPoints} fill={colors.primary} fillOpacity={0.1} />
        {gridScores.map((score) => (
          <Line key={score} {...getLineProps(score)} stroke={colors.divider} />
        ))}
        {hasTarget && <Line {...getLineProps(targetScore)} stroke={colors.warning} strokeDasharray={[4, 4]} />}
        <Polyline points={linePoints} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" />
        {scores.map((score, index) => (
          <Circle
            key={index}
            cx={getX(index)}
            cy={getY(score)}
            r={4}
            fill={colors.card}
            stroke={colors.primary}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {gridScores.map((score) => (
        <ChartLabel key={score} style={[styles.axisLabel, { top: getY(score) - LABEL_HEIGHT / 2 }]}>
          {score}
        </ChartLabel>
      ))}
      {hasTarget && (
        <ChartLabel
          style={[styles.targetLabel, { top: getY(targetScore) - LABEL_HEIGHT, color: colors.tones.amber.text }]}
        >
          {t('chart.goal', { targetScore })}
        </ChartLabel>
      )}
      <Row spread style={styles.dates}>
        <ChartLabel>{startLabel}</ChartLabel>
        <ChartLabel>{endLabel}</ChartLabel>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  axisLabel: { position: 'absolute' },
  targetLabel: { position: 'absolute', left: AXIS_WIDTH + 2 * PADDING },
  dates: { marginLeft: AXIS_WIDTH },
});
