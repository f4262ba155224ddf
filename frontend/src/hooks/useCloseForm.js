import { useNavigation } from '@react-navigation/native';
import useToast from './useToast';

/** Returns a function that confirms a saved form with a toast and returns to the screen below, past DiscardGuard. */
export default function useCloseForm() {
  const navigation = useNavigation();
  const showToast = useToast();

  return function closeForm(message) {
    showToast(message);
    if (!navigation.isFocused()) return;
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.popTo(previousRoute.name, previousRoute.params);
  };
}
