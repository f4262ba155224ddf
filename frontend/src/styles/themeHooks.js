import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

export function useColors() {
  return useTheme().colors;
}

/** Returns `createStyles(colors)` for the current color scheme. `createStyles` must be defined at module level. */
export function useStyles(createStyles) {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
