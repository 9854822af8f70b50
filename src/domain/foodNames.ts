import type { EntryDraft } from './entry';

/** A name of up to this length fits one line of a row, and two of a tile. */
const SHORT_NAME_LENGTH = 26;
const SEGMENT_SEPARATOR = /, (?![^()]*\))/;
/** Matches the rest of a list such as "baked, broiled, or roasted". */
const LIST_REST_PATTERN = /^([\w-]+, )?(or|and) /;
/** Names that share a longer prefix than this would look the same in a tile. */
const MAX_COMMON_PREFIX_LENGTH = 12;

/** Splits a USDA name into the food's own name and its qualifiers. "Soup, tomato" needs both parts. */
export function splitFoodName(name: string): { title: string; qualifiers: string } {
  if (name.length <= SHORT_NAME_LENGTH) return { title: name, qualifiers: '' };
  const segments = name.split(SEGMENT_SEPARATOR);
  const needsSecondSegment =
    !segments[0]!.includes(' ') && !LIST_REST_PATTERN.test(segments.slice(2).join(', '));
  const titleCount = needsSecondSegment ? 2 : 1;
  return {
    title: segments.slice(0, titleCount).join(', '),
    qualifiers: segments.slice(titleCount).join(', '),
  };
}

/** Only USDA's names are split. A name that the user wrote stays as it is. */
export function splitEntryName({
  nameSnapshot,
  source,
}: Pick<EntryDraft, 'nameSnapshot' | 'source'>) {
  return source === 'bundled'
    ? splitFoodName(nameSnapshot)
    : { title: nameSnapshot, qualifiers: '' };
}

/** Shortens `name` to its first word and the part in which it differs from the most similar of `names`. */
export function abbreviateAmong(name: string, names: string[]): string {
  const words = name.split(' ');
  const sharedWordCounts = names
    .filter((other) => other !== name)
    .map((other) => other.split(' '))
    .map((otherWords) =>
      words.findIndex(
        (word, index) => word.replace(',', '') !== otherWords[index]?.replace(',', ''),
      ),
    );
  const commonPrefix = words.slice(0, Math.max(0, ...sharedWordCounts)).join(' ');
  if (name.length <= SHORT_NAME_LENGTH || commonPrefix.length <= MAX_COMMON_PREFIX_LENGTH)
    return name;
  const segmentIndex = commonPrefix.lastIndexOf(',') + 1;
  const isSegmentShort =
    segmentIndex > 0 && commonPrefix.length - segmentIndex <= MAX_COMMON_PREFIX_LENGTH;
  return `${words[0]!.replace(',', '')}…${name.slice(isSegmentShort ? segmentIndex : commonPrefix.length)}`;
}
