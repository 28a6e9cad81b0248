function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s,/–-]|\.(?!\d)/)
    .filter(Boolean);
}

function matchesWord(term: string, word: string): boolean {
  // An integer term is a channel number, so "1" must not prefix-match "13" or "1.6".
  if (/^\d+$/.test(term)) return word === term;
  return word.startsWith(term) || term === `${word}s`;
}

/** Whether every term of `query` is a prefix of some word in `texts`, ignoring order and case. */
export function matchesSearch(query: string, texts: (string | undefined)[]): boolean {
  const words = splitWords(texts.join(' '));
  return splitWords(query).every(term => words.some(word => matchesWord(term, word)));
}
