import { useNavigation, useNavigationContainerRef, useRoute } from 'expo-router';

/** Makes a press that closes its sheet and acts, once however fast it is tapped. */
export function useCloseAnd() {
  const navigation = useNavigation();
  const root = useNavigationContainerRef();
  const { key } = useRoute();
  return (act: () => void) => () => {
    // `isFocused` may stay true until the next render, and a busy app can get two taps before that.
    const inFront = root.getCurrentRoute() as { key: string } | undefined;
    if (inFront?.key !== key) return;
    navigation.goBack();
    act();
  };
}
