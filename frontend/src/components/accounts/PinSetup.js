import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAsyncAction from '../../hooks/useAsyncAction';
import { createAppError, describeError } from '../../utils/errors';
import PinPad from './PinPad';

/** Takes a new PIN twice and passes it to the async `onChosen`. */
export default function PinSetup({ onChosen }) {
  const { t } = useTranslation('accounts');
  const [firstPin, setFirstPin] = useState(null);

  const { run, error } = useAsyncAction(async (pin) => {
    if (firstPin === null) return setFirstPin(pin);
    if (pin === firstPin) return onChosen(pin);
    setFirstPin(null);
    throw createAppError('pin-mismatch', 'the repeated PIN differs from the first');
  });

  return (
    <PinPad
      title={firstPin === null ? t('pin.choose') : t('pin.repeat')}
      message={t('pin.chooseHint')}
      errorMessage={error && describeError(error)}
      onComplete={run}
    />
  );
}
