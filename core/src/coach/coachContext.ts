export const COACH_CONTEXT_SCREENS = ['workout', 'review', 'menu'] as const;

export const MAX_MESSAGE_PHOTO_COUNT = 4;
export const MAX_CONTEXT_TITLE_LENGTH = 200;
export const MAX_CONTEXT_DETAILS_LENGTH = 4000;

/** What the member has on screen when they open the coach. */
export interface CoachContext {
  screen: (typeof COACH_CONTEXT_SCREENS)[number];
  /** Shown above the composer: "Lower A · Back squat". */
  title: string;
  /** The screen's contents in the member's units, one item a line. */
  details: string;
  /** The exercise that "this" refers to. */
  exerciseId?: string;
}
