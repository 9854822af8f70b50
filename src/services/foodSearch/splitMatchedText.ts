import { listQueryReadings } from './queryReadings';
import { listInflections, splitWords } from './words';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** The capture group makes String.split return the words between the separators too. */
const DISPLAYED_WORD = /([\p{L}\p{M}\d%'‘’]+)/u;

/** Splits `name` into segments that join back to it, and marks the words that `text` matches. */
export function splitMatchedText(name: string, text: string): TextSegment[] {
  const nameWords = splitWords(name);
  const terms = listQueryReadings(text, (word) => nameWords.includes(word)).flatMap(
    (reading) => reading.terms,
  );
  const isMatchedWord = (word: string) =>
    terms.some((term) => word.startsWith(term) || listInflections(term).includes(word));

  const segments: TextSegment[] = [];
  for (const part of name.split(DISPLAYED_WORD).filter(Boolean)) {
    const isMatch = splitWords(part).some(isMatchedWord);
    const previous = segments[segments.length - 1];
    if (previous?.isMatch === isMatch) previous.text += part;
    else segments.push({ text: part, isMatch });
  }
  return segments;
}
