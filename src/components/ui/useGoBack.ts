import {useNavigation} from '@react-navigation/native';

/** Returns a function that pops the screen, and has no effect while the screen is unfocused. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
