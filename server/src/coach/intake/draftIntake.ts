import type { LocalDate } from '@core/dates/localDate';
import type { IntakeDraft } from '@core/doses/intakeDraft';
import { isProteinProduct } from '@core/doses/isProteinProduct';
import { createQuotedDraft } from '@core/doses/parsing/createQuotedDraft';
import { parseIntakeText } from '@core/doses/parsing/parseIntakeText';

import { loadImages } from '../../media/mediaStore';
import type { Services } from '../../services';
import { callCoachModel } from '../model/callModel';

interface IntakeSource {
  text?: string;
  mediaIds?: string[];
  localDate: LocalDate;
}

interface IntakeDraftResult {
  draft: IntakeDraft;
  /** True when the product belongs in the food log. */
  isProteinProduct: boolean;
}

function isProteinDraft({ name, doseText }: IntakeDraft): boolean {
  return isProteinProduct(`${name ?? ''} ${doseText ?? ''}`);
}

/** Drafts an intake from a sentence or label photos. A sentence in which the parser finds a name needs no model. */
export async function draftIntake(
  services: Services,
  userId: string,
  { text = '', mediaIds = [], localDate }: IntakeSource,
): Promise<IntakeDraftResult> {
  if (mediaIds.length === 0) {
    const draft = parseIntakeText(text, localDate);
    if (draft.name || !services.coachModel) return { draft, isProteinProduct: isProteinDraft(draft) };
  }

  const images = await loadImages(services, userId, mediaIds);
  const quotes = await callCoachModel(services, userId, (model) => model.extractIntake({ text: text || null, images }));
  const labelText = images.length > 0 ? (quotes.labelText ?? '') : '';
  const draft = createQuotedDraft(quotes, `${text}\n${labelText}`, localDate);
  return { draft, isProteinProduct: quotes.isProteinProduct || isProteinDraft(draft) };
}
