import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { surviveError } from '@/store/safety';

/** Stops the robot and saves. Returns how to start again from the list. */
export function useRecovery(error: Error): () => void {
  const navigation = useNavigationContainerRef();
  useEffect(() => surviveError(error), [error]);

  // A boundary's own retry would open the broken sheet again. Routes with no state are drawn anew.
  return () => {
    const routes = navigation.getRootState().routes.map(({ name }) => ({ name }));
    navigation.resetRoot({ routes });
  };
}
