/** Screen readers and hyphenation follow the page's language. */
export function setPageLanguage(language: string): void {
  document.documentElement.lang = language
}
