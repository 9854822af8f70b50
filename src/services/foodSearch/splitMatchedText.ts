import { listQueryVariants } from './queryVariants';
import { findGroupPhrases } from './synonyms';
import { createTermMatcher } from './termMatcher';
import { splitWords } from './words';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** The capture group makes String.split return the words between the separators too. */
const DISPLAYED_WORD = /([\p{L}\p{M}\d%'‘’]+)/u;

function findMatchedWords(name: string, text: string): Set<string> {
  const nameWords = splitWords(name);
  const terms = listQueryVariants(text, (word) => nameWords.includes(word)).flatMap(
    (variant) => variant.terms,
  );
  const phraseWords = findGroupPhrases(nameWords)
    .filter(({ key }) => terms.includes(key))
    .flatMap(({ start, end }) => nameWords.slice(start, end));
  return new Set([
    ...terms.flatMap((term) => nameWords.filter(createTermMatcher(term))),
    ...phraseWords,
  ]);
}

/** Splits `name` into segments that join back to it, and marks the words that `text` matches. */
export function splitMatchedText(name: string, text: string): TextSegment[] {
  const matchedWords = findMatchedWords(name, text);
  const segments: TextSegment[] = [];
  for (const part of name.split(DISPLAYED_WORD).filter(Boolean)) {
    const isMatch = splitWords(part).some((word) => matchedWords.has(word));
    const previous = segments[segments.length - 1];
    if (previous?.isMatch === isMatch) previous.text += part;
    else segments.push({ text: part, isMatch });
  }
  return segments;
}
