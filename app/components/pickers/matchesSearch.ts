function wordsOf(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s.,/·–-]+/)
    .filter(Boolean);
}

/** Whether every word typed starts some word of the texts, in any order or case. */
export function matchesSearch(query: string, texts: (string | undefined)[]): boolean {
  const words = wordsOf(texts.join(' '));
  return wordsOf(query).every(typed => words.some(word => word.startsWith(typed) || typed === `${word}s`));
}
