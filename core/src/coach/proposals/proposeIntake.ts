import { describeSchedule } from '../../doses/describeSchedule';
import { createIntakeFields, type IntakeDraft } from '../../doses/intakeDraft';
import type { Intake } from '../../records/schemas/intake';
import { normalizeText } from '../../text/normalizeText';
import { formatCount } from '../../units/formatNumber';
import {
  type CoachReply,
  createCardReply,
  createPreviewRow,
  createProposalReply,
  createTextReply,
} from '../coachReply';
import type { CoachMember } from '../memberRecords';

export function findListedIntake({ intakes }: CoachMember, name: string): Intake | null {
  return intakes.find((intake) => !intake.archivedAt && normalizeText(intake.name) === normalizeText(name)) ?? null;
}

/** Proposes a new Intake in the draft's own wording. An Intake that the member already has is left alone. */
export function proposeIntake(member: CoachMember, { name, ...draft }: IntakeDraft): CoachReply {
  if (!name) return createTextReply('I couldn’t make out the name. Tell me what it’s called, and what the label says.');
  const existingIntake = findListedIntake(member, name);
  if (existingIntake) {
    const text = `${existingIntake.name} is already on your list, and I never change what’s there. You can edit it yourself.`;
    return createCardReply(text, { title: existingIntake.name, path: `/intakes/${existingIntake.id}` });
  }

  const intake = createIntakeFields({ ...draft, name }, member.today, member.now);
  const rows = [
    {
      ...createPreviewRow(name, intake.doseText || 'No amount'),
      detail: describeSchedule(intake.schedule, intake.schedule?.startDate),
    },
    ...(intake.stockCount === null ? [] : [createPreviewRow('In stock', formatCount(intake.stockCount, 'dose'))]),
  ];
  const notes = ['Copied as written. Please check it against the label.'];
  return createProposalReply({
    action: 'add_intake',
    payload: intake,
    preview: { title: `Add ${intake.kind}`, date: null, rows, notes, path: '/body?segment=meds' },
  });
}
