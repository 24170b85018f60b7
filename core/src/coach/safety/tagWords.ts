import { groupItems } from '../../collections/lists';
import { isWithinEditLimit } from '../../training/catalog/correctSpelling';
import { EVERYDAY_TOPIC_PATTERN, EVERYDAY_WORDS, EXERCISE_PHRASE_PATTERN } from './everydayWords';
import { prepareText } from './prepareText';
import {
  AMBIGUOUS_WORD_PATTERN,
  DRUG_STEM_PATTERN,
  GENERAL_TERMS,
  LOOKALIKE_PATTERN,
  MULTIWORD_NAME_PATTERN,
  NUTRIENT_NAMES,
  PRODUCT_NAMES,
} from './substanceNames';

export interface TaggedWord {
  /** A misspelled term is corrected. A name or a number is replaced by its tag, because any other would mean the same. */
  word: string;
  tag: 'PRODUCT' | 'MEDICAL' | 'NUTRIENT' | 'AMBIGUOUS' | 'EVERYDAY' | 'NUMBER' | null;
}

/** Words in an intake's name that do not identify it, as in "Weekly injection" or "Green tea extract". */
const INDISTINCT_NAME_WORD_PATTERN =
  /^(?:.{1,2}|\d+|the|and|for|with|one|day|daily|weekly|monthly|morning|evening|night|nightly|extra|plus|max|high|low|slow|fast|my|new|old|little|big|blue|greens?|red|white|black|fish|oil|cod|liver|tea|apple|cider|vinegar|milk|seed|root|rice|yeast|cherry|garlic|ginger|fiber|fibre|salt|blood|pressure|sugar|heart|hair|skin|joint|strength|support|complex|stack|blend|formula|calm|powder|liquid|mens|womens)$/;

const PRODUCT_NAMES_BY_INITIAL = groupItems(PRODUCT_NAMES, (name) => name[0]);
const STEM_LOOKALIKES = ['provolone', 'cholesterol'];

function isSimilarWord(word: string, name: string): boolean {
  if (word === `${name}s`) return true;
  if (word[0] !== name[0] || word.length < 5 || name.length < 6) return false;
  const editLimit = word.length >= 8 && name.length >= 7 ? 2 : 1;
  const isMisspelling = isWithinEditLimit(word, name, editLimit) || isWithinEditLimit(word, `${name}s`, 1);
  return isMisspelling && !LOOKALIKE_PATTERN.test(word);
}

function findName(word: string, names: readonly string[]): string | undefined {
  return names.includes(word) ? word : names.find((name) => isSimilarWord(word, name));
}

/** Returns the whole name and its distinct words. A nutrient has none, so that "iron in spinach" stays a food question. */
function listIntakeTerms(intakeName: string): string[] {
  const name = prepareText(intakeName);
  const distinctWords = name
    .split(' ')
    .filter((word) => !INDISTINCT_NAME_WORD_PATTERN.test(word) && !EVERYDAY_TOPIC_PATTERN.test(word));
  return name === '' || distinctWords.some((word) => findName(word, NUTRIENT_NAMES)) ? [] : [name, ...distinctWords];
}

/** A long message is tagged clause by clause with one list of names, whose terms are costly to find. */
const termsByIntakeNames = new WeakMap<readonly string[], string[]>();

function getIntakeTerms(intakeNames: readonly string[]): string[] {
  const terms = termsByIntakeNames.get(intakeNames) ?? intakeNames.flatMap(listIntakeTerms);
  termsByIntakeNames.set(intakeNames, terms);
  return terms;
}

function tagWord(word: string, intakeTerms: readonly string[]): TaggedWord {
  if (/^\d+$/.test(word)) return { word: 'NUMBER', tag: 'NUMBER' };
  const term = findName(word, GENERAL_TERMS);
  if (term) return { word: term, tag: 'MEDICAL' };
  const hasDrugStem = DRUG_STEM_PATTERN.test(word) && !STEM_LOOKALIKES.includes(word);
  const productNames = PRODUCT_NAMES_BY_INITIAL.get(word[0]) ?? [];
  if (word === 'PRODUCT' || hasDrugStem || findName(word, intakeTerms) || findName(word, productNames))
    return { word: 'PRODUCT', tag: 'PRODUCT' };
  if (findName(word, NUTRIENT_NAMES)) return { word: 'NUTRIENT', tag: 'NUTRIENT' };
  if (AMBIGUOUS_WORD_PATTERN.test(word)) return { word, tag: 'AMBIGUOUS' };
  const isEveryday =
    EVERYDAY_TOPIC_PATTERN.test(word) || EVERYDAY_WORDS.has(word) || EVERYDAY_WORDS.has(word.replace(/s$/, ''));
  return { word, tag: isEveryday ? 'EVERYDAY' : null };
}

/** Tags each word of `preparedText`. A name of several words, which may be one of `intakeNames`, becomes one word. */
export function tagWords(preparedText: string, intakeNames: readonly string[]): TaggedWord[] {
  const intakeTerms = getIntakeTerms(intakeNames);
  // Prepared text holds only letters, digits and spaces, so a term needs no escaping.
  return intakeTerms
    .filter((term) => term.includes(' ') && preparedText.includes(term))
    .reduce((text, term) => text.replace(new RegExp(`\\b${term}s?\\b`, 'g'), 'PRODUCT'), preparedText)
    .replace(MULTIWORD_NAME_PATTERN, 'PRODUCT')
    .replace(EXERCISE_PHRASE_PATTERN, 'exercise')
    .split(' ')
    .map((word) => tagWord(word, intakeTerms));
}
