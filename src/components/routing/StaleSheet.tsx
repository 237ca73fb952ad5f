import { useFocusEffect } from 'expo-router';
import { useGoBack } from '@/components/ui/sheets/useGoBack';

/** Stands in for a sheet whose subject is gone, as after a browser's Forward, and closes itself. */
export function StaleSheet() {
  useFocusEffect(useGoBack());
  return null;
}
