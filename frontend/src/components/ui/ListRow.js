import { StyleSheet, View } from 'react-native';
import useCompactLayout from '../../hooks/useCompactLayout';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

/**
 * A title and subtitle after an optional `leading` element. `pill` is a status that moves under the text when space is
 * short or the row is `stacked`, and `trailing` a control outside the pressable area. A pressable row with nothing at
 * its end shows a chevron.
 */
export default function ListRow({ leading, title, titleColor, subtitle, pill, stacked, trailing, ...props }) {
  const isStacked = useCompactLayout() || stacked;
  const sidePill = isStacked ? null : pill;
  const Container = props.onPress ? Touchable : View;
  return (
    <Row>
      <Container style={styles.main} {...props}>
        {leading}
        <View style={styles.text}>
          <AppText bold color={titleColor} numberOfLines={3}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText size="small" color="secondaryText">
              {subtitle}
            </AppText>
          )}
          {isStacked && pill && <Row style={styles.stackedPill}>{pill}</Row>}
        </View>
        {sidePill}
        {props.onPress && !sidePill && !trailing && <Icon name="chevron-forward" size={20} color="secondaryText" />}
      </Container>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  stackedPill: { marginTop: 4 },
});
