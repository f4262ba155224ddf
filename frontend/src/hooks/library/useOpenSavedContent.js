import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/** Returns a function that replaces this screen with a content item's detail, also when another screen covers it. */
export default function useOpenSavedContent() {
  const navigation = useNavigation();
  const route = useRoute();
  return function openSavedContent(contentId) {
    const action = StackActions.replace('ContentDetail', { contentId });
    navigation.dispatch({ ...action, source: route.key, target: navigation.getState().key });
  };
}
