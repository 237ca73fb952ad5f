import { randomUUID } from 'expo-crypto';

/** A fresh UUID, for a project or any part of one. */
export const newId = (): string => randomUUID();
