import { View } from 'react-native';
import BottomSheet from './BottomSheet';
import OptionRow from './OptionRow';

/** A sheet that chooses one of `options`, each `{ value, label }`, and then closes. */
export default function OptionSheet({ options, value, onChange, ...sheetProps }) {
  function handleChoose(option) {
    sheetProps.onDismiss();
    onChange(option.value);
  }

  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            checked={option.value === value}
            onPress={() => handleChoose(option)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
