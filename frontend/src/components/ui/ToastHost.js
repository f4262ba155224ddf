import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { hideToast, selectToastMessage } from '../../store/toastSlice';
import { CARD_RADIUS, CONTENT_COLUMN } from '../../styles/theme';

export default function ToastHost() {
  const dispatch = useDispatch();
  const message = useSelector(selectToastMessage);
  if (!message) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={Snackbar.DURATION_SHORT}
      onDismiss={() => dispatch(hideToast())}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clear of the action footer.
  wrapper: { ...CONTENT_COLUMN, bottom: 76, pointerEvents: 'none' },
  toast: { marginHorizontal: 16, borderRadius: CARD_RADIUS },
});
