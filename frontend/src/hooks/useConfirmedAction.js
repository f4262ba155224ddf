import { useState } from 'react';
import useAsyncAction from './useAsyncAction';

/** Runs `action` behind a ConfirmDialog: `openDialog` opens it, and `dialogProps` close it once the action succeeds. */
export default function useConfirmedAction(action) {
  const [visible, setVisible] = useState(false);
  const { run, isPending, error, clearError } = useAsyncAction(async (...parameters) => {
    await action(...parameters);
    setVisible(false);
  });

  function openDialog() {
    clearError();
    setVisible(true);
  }

  return {
    openDialog,
    dialogProps: { visible, loading: isPending, error, onConfirm: run, onDismiss: () => setVisible(false) },
  };
}
