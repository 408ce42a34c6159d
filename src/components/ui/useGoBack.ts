import {useNavigation} from '@react-navigation/native';

/** Returns a function that leaves the screen once, also on a double tap. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    // The second press arrives after the screen has lost focus.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
