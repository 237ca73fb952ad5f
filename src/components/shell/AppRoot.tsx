import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardRoot } from '@/components/ui/keys/keyboardRoom';
import { EmptyState } from '@/components/ui/text/EmptyState';
import { QuickTProvider } from '@/i18n/quickT';
import { startApp, useLifecycleStore } from '@/store/lifecycle';
import { ColorsProvider, useColors } from '@/theme/colors';
import { FONT_FILES } from '@/theme/fonts';
import { WindowShapeProvider } from '@/theme/metrics';
import { AppBar } from './AppBar';
import { Banners } from './Banners';
import { ErrorScreen } from './ErrorScreen';
import { StayAwake } from './StayAwake';
import { usePageLanguage } from './usePageLanguage';

export function AppRoot() {
  return (
    <ColorsProvider>
      <WindowShapeProvider>
        <QuickTProvider>
          <App />
        </QuickTProvider>
      </WindowShapeProvider>
    </ColorsProvider>
  );
}

function App() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const phase = useLifecycleStore((state) => state.phase);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => startApp(), []);
  usePageLanguage();

  if (phase === 'loading' || !(fontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView
      style={[
        styles.root,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <StatusBar style="auto" />
      {phase === 'openElsewhere' ? (
        <EmptyState icon="info" title={t('openElsewhere.title')} text={t('openElsewhere.text')} />
      ) : (
        <KeyboardRoot>
          <AppBar />
          <Banners />
          <StayAwake />
          <Stack
            unstable_screenErrorBoundary={ErrorScreen}
            screenOptions={{
              headerShown: false,
              // A swipe back would compete with sliders, the ruler and the frame cards.
              gestureEnabled: false,
              animation: reducedMotion ? 'none' : 'fade',
              contentStyle: { backgroundColor: colors.page },
            }}
          />
        </KeyboardRoot>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
