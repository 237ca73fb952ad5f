import { noop } from 'es-toolkit';
import { useCloseAnd } from './useCloseAnd';

/** Leaves the sheet or screen that calls it. A second tap does not go on to leave the one behind. */
export function useGoBack() {
  return useCloseAnd()(noop);
}
