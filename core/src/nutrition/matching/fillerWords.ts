const LEADING_WORDS = `i i['’]ve i['’]m we just also then and with plus please um+ uh+ oh so ok okay
  had have having ate eaten eating drank was got grabbed ordered bought made log add track`.split(/\s+/);
const COURSE_LABEL_SOURCE = '(?:starter|main|side|dessert|drink)s?:';
const LEADING_FILLER_PATTERN = new RegExp(
  `^(?:[\\s,;:]|${COURSE_LABEL_SOURCE}|(?:can you|quick add|${LEADING_WORDS.join('|')})(?=[\\s,;:]|$))+`,
  'i',
);
const TRAILING_FILLER_PATTERN = /(?:^| )(?:please|thanks|too|as well|on the side|on top)$/i;

const CIRCUMSTANCE_SOURCES = [
  String.raw`(?:at|around) \d{1,2}(?:[:.]\d\d)? ?(?:[ap]\.?m|o['’]clock)`,
  String.raw`(?:at|around) \d{1,2}:\d\d`,
  String.raw`at \d{1,2}(?= (?:was|i|we|and|then)\b|, | ?$)`,
  String.raw`for \d(?: people|(?=, | ?$))`,
  String.raw`(?:half )?(?:an?|\d{1,3}) (?:hour|minute|min)s? ago`,
  'in the (?:morning|afternoon|evening)',
  'on the (?:train|bus|plane|go|way(?: home| to work)?)',
  'in (?:the|a) (?:car|office|park|restaurant|canteen|cafeteria|cafe|pub|hotel)',
  'with (?:(?:a|my|the|some) )?(?:friend|family|colleague|coworker|parent|kid|partner|wife|husband)s?',
];
const CIRCUMSTANCE_PATTERN = new RegExp(` ?\\b(?:${CIRCUMSTANCE_SOURCES.join('|')})\\b(?!['’])`, 'gi');

/** Removes the words around a food: "I just had", "please". */
export function removeFillers(text: string): string {
  return text.replace(LEADING_FILLER_PATTERN, '').trim().replace(TRAILING_FILLER_PATTERN, '');
}

/** Removes the clock time, location and company, which would otherwise be read as amounts or foods. */
export function removeCircumstances(text: string): string {
  return text.replace(CIRCUMSTANCE_PATTERN, '');
}
