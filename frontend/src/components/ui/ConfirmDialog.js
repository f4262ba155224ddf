import BottomSheet from './BottomSheet';
import ConfirmPrompt from './ConfirmPrompt';

/** Asks before an action. It stays open with `loading` while the action runs, and shows its `error`. */
export default function ConfirmDialog({ visible, title, ...promptProps }) {
  return (
    <BottomSheet visible={visible} title={title} onDismiss={promptProps.onDismiss}>
      <ConfirmPrompt {...promptProps} />
    </BottomSheet>
  );
}
