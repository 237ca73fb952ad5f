const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** In the app's language, and in the order and hours of the device's region. */
export function formatDateTime(iso: string, language: string, region?: string | null): string {
  // Xiaomi's region is a setting of its own, and Intl throws on one that is not a country's code.
  const locale = region?.match(/^[A-Z]{2}$/) ? `${language}-${region}` : language;
  // Making a format is slow on Hermes, and a list asks for many dates.
  const format =
    dateFormats.get(locale) ??
    new Intl.DateTimeFormat(locale, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    });
  dateFormats.set(locale, format);
  return format.format(new Date(iso));
}

/** Two decimals show every legal duration exactly. */
export function formatSeconds(ms: number): string {
  return (ms / 1000).toFixed(2);
}
