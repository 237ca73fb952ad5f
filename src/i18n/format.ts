const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function formatDateTime(iso: string, language: string): string {
  // Making a format is slow on Hermes, and a list asks for many dates.
  const format =
    dateFormats.get(language) ??
    new Intl.DateTimeFormat(language, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    });
  dateFormats.set(language, format);
  return format.format(new Date(iso));
}

/** Two decimals show every legal duration exactly. */
export function formatSeconds(ms: number): string {
  return (ms / 1000).toFixed(2);
}
