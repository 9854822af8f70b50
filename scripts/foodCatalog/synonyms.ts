import { rewordName } from './rewording';

/** Descriptions that state what a record covers, and name no food. */
const SCOPE_NOTE =
  /^(NS |NFS$|all |any |other |with or without|store brand|excludes)|\bother (than|place|vegetables|tea)|\bor not$|pre-sliced|any source|bun or roll$/i;

const REDUCED_SODIUM_CLAIM =
  /unsalted|lightly salted|(salt|sodium)[ -]free|\b(no|low|lower|less|reduced|without)[ -](added )?(salt|sodium)/i;

/** Returns the additional descriptions that add something to `name`, reworded and sorted. */
export function listSynonyms(additionalDescriptions: string[], name: string): string[] {
  const synonyms = additionalDescriptions
    .filter((description) => !SCOPE_NOTE.test(description.trim()))
    .map((description) => rewordName(description).replace(/, all (flavors|types|varieties)$/, ''))
    .filter((synonym) => !name.toLowerCase().includes(synonym.toLowerCase()))
    // The survey files "salt free" rice cakes under the regular ones, whose value includes salt.
    .filter((synonym) => !REDUCED_SODIUM_CLAIM.test(synonym) || REDUCED_SODIUM_CLAIM.test(name));
  return [...new Set(synonyms)].sort();
}
