import type { AnswerCard, ProposalPreview } from '../records/schemas/chat';
import type { ProposedChange } from '../records/schemas/proposedChange';

type ProposalDraft = ProposedChange & { preview: ProposalPreview };
export type PreviewRow = ProposalPreview['rows'][number];

/** A coach message before it is stored. */
export interface CoachReply {
  text: string;
  cards: AnswerCard[];
  proposals: ProposalDraft[];
}

type OptionalText = string | null | false | undefined;

export function joinSentences(...sentences: OptionalText[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Lowercases a label for use inside a sentence, and leaves an abbreviation such as "HRV" as it is. */
export function lowercaseLabel(label: string): string {
  return label.replace(/^[A-Z][a-z]/, (letters) => letters.toLowerCase());
}

export function createTextReply(text: string): CoachReply {
  return { text, cards: [], proposals: [] };
}

export function createCardReply(
  text: string,
  card: Pick<AnswerCard, 'title' | 'path'> & Partial<AnswerCard>,
): CoachReply {
  return { text, cards: [{ chart: null, rows: [], ...card }], proposals: [] };
}

export function createProposalReply(proposal: ProposalDraft, text = 'Here it is, for your approval.'): CoachReply {
  return { text, cards: [], proposals: [proposal] };
}

export function createPreviewRow(label: string, after: string, before: string | null = null): PreviewRow {
  return { label, detail: null, before, after };
}

/** Joins `replies` into one, without repeating a text. */
export function mergeReplies(replies: readonly CoachReply[]): CoachReply {
  return {
    text: joinSentences(...new Set(replies.map(({ text }) => text))),
    cards: replies.flatMap(({ cards }) => cards),
    proposals: replies.flatMap(({ proposals }) => proposals),
  };
}

export const NO_GOAL_REPLY = createCardReply(
  'You don’t have a plan or daily targets yet. Set your goal first, and I’ll work them out with you.',
  {
    title: 'Set your goal',
    path: '/goal',
  },
);
