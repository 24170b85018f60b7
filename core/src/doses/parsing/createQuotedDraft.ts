import type { LocalDate } from '../../dates/localDate';
import type { IntakeDraft } from '../intakeDraft';
import type { IntakeKind } from '../intakeOptions';
import { createPhraseScanner } from './phraseScanner';
import { convertToDoseCount, readDoseText, readPackageSize } from './readAmounts';
import { readSchedule } from './readSchedule';

/** A number is one token with its separators, so "5 mg" is no quote of "2.5 mg", nor "2 tablets" of "1-2 tablets". */
const TOKEN_PATTERN = /(?:(?<![\p{L}\d])\.)?\p{N}+(?:[.,/–-]\p{N}+)*|\p{L}+/gu;

/** The passages of a label or a sentence that a model selected. */
interface IntakeQuotes {
  name: string | null;
  kind: IntakeKind | null;
  strength: string | null;
  quantityPerDose: string | null;
  frequency: string | null;
  packageSize: string | null;
}

function joinTokens(text: string): string {
  return ` ${text.toLowerCase().match(TOKEN_PATTERN)?.join(' ') ?? ''} `;
}

/** Builds a draft from the quotes that really occur in `sourceText`, so that a model cannot add an amount or a schedule. */
export function createQuotedDraft(quotes: IntakeQuotes, sourceText: string, today: LocalDate): IntakeDraft {
  const sourceTokens = joinTokens(sourceText);
  const verifyQuote = (quote: string | null): string =>
    quote && sourceTokens.includes(joinTokens(quote)) ? quote : '';
  const amountQuotes = new Set([verifyQuote(quotes.strength), verifyQuote(quotes.quantityPerDose)]);
  const doseText = readDoseText(createPhraseScanner([...amountQuotes].join('; ')));
  const packageSize = readPackageSize(createPhraseScanner(verifyQuote(quotes.packageSize)));
  // A label prints a name over several lines, so its words are checked one by one.
  const name = quotes.name?.split(/\s+/).filter(verifyQuote).join(' ');
  return {
    name: name || null,
    kind: quotes.kind,
    doseText,
    ...readSchedule(createPhraseScanner(verifyQuote(quotes.frequency)), quotes.kind, today),
    stockCount: convertToDoseCount(packageSize, doseText),
  };
}
