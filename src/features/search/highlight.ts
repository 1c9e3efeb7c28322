export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const SEPARATOR_PATTERN = /([\s'’.,/()·-]+)/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .toLowerCase();
}

/** Marks each word of `text` that starts with a word of `query`, ignoring case and accents. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const queryWords = foldText(query)
    .split(SEPARATOR_PATTERN)
    .filter(word => word !== '' && !SEPARATOR_PATTERN.test(word));
  return text
    .split(SEPARATOR_PATTERN)
    .filter(segment => segment !== '')
    .map(segment => ({
      text: segment,
      isMatch: queryWords.some(word => foldText(segment).startsWith(word)),
    }));
}
