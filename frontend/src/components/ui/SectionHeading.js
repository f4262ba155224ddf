import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Row from './Row';

export default function SectionHeading({ title, action }) {
  return (
    <Row spread style={styles.heading}>
      <AppText role="heading" size="heading" bold style={styles.title}>
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 28 },
  title: { flexShrink: 1 },
});
