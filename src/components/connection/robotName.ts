import type { TFunction } from 'i18next';
import type { ConnectionState } from '@/lib/link/connectionState';

/** The end of a device's id, which tells apart a classroom's robots of one name. */
export function shortId(deviceId: string): string {
  return deviceId
    .replace(/[^0-9a-z]/gi, '')
    .slice(-4)
    .toUpperCase();
}

export function robotName(t: TFunction, state: ConnectionState): string {
  if (state.practice) return t('practice.name');
  return `${state.deviceName ?? t('connect.unnamed')} · ${shortId(state.deviceId ?? '')}`;
}
