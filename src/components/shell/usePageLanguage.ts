/** Only a web page has a language of its own: see usePageLanguage.web.ts. */
export function usePageLanguage() {}
