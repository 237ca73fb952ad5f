import { useSegments } from 'expo-router';

/** Every sheet's route lies in a group named "(sheet)". */
export function useSheetOpen(): boolean {
  const segments: string[] = useSegments();
  return segments.includes('(sheet)');
}
