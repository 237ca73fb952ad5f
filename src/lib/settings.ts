export const LANGUAGE_CHOICES = ['system', 'en', 'zh-Hant', 'zh-Hans'] as const;
export const SMOOTHING_STEPS_MS = [20, 50, 100] as const;

export interface Settings {
  readonly language: (typeof LANGUAGE_CHOICES)[number];
  readonly smoothingMs: (typeof SMOOTHING_STEPS_MS)[number];
  readonly crashReports: boolean;
  readonly lastDeviceId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  // Divides every legal duration.
  smoothingMs: 50,
  crashReports: true,
  lastDeviceId: null,
};
