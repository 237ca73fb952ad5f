import { useNavigation } from 'expo-router';

/** Leaves the sheet or screen that calls it. A second tap does not go on to leave the one behind. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
