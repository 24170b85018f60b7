import { INTAKE_KINDS, MAX_INTAKE_TEXT_LENGTH } from '@core/doses/intakeOptions';
import { createTextSchema } from '@core/records/schemas/fields';
import { z } from 'zod';

import type { CoachTask } from '../model/task';

interface IntakeTaskInput {
  text: string | null;
  images: Buffer[];
}

const quoteSchema = createTextSchema(MAX_INTAKE_TEXT_LENGTH).nullable();

const extractedIntakeSchema = z.object({
  labelText: createTextSchema(6000).nullable(),
  name: quoteSchema,
  kind: z.enum(INTAKE_KINDS).nullable(),
  strength: quoteSchema,
  quantityPerDose: quoteSchema,
  frequency: quoteSchema,
  packageSize: quoteSchema,
  isProteinProduct: z.boolean(),
});
export type ExtractedIntake = z.infer<typeof extractedIntakeSchema>;

const extractIntake: CoachTask<IntakeTaskInput, ExtractedIntake> = {
  outputSchema: extractedIntakeSchema,
  instructions: `The images show the label of a vitamin, supplement or medicine, or "text" describes one. If there are several products, use the first.
Copy passages exactly. Never infer, convert, complete or recommend an amount: a field that is absent or not clearly legible is null.
- labelText: the legible name, strength, directions and package size in the images, word for word. Leave out the names and addresses of people. Null without images.
- name: the product's name, without its strength. Null if there is no such product.
- kind: injection for anything that is injected; otherwise vitamin, supplement or medication.
- strength: the passage with the amount of the active ingredient, such as "25 mcg (1000 IU)". Null if there are many ingredients. A net weight is not a strength.
- quantityPerDose: the passage with the amount to take each time, such as "2 capsules".
- frequency: the passage that says how often and when, such as "twice daily" or "every 6 hours as needed".
- packageSize: the passage with the count in the package, such as "120 softgels".
- isProteinProduct: true for whey, casein, protein powders, shakes and bars, gainers and collagen powder. Creatine is not one.`,
};

export const intakeTasks = { extractIntake };
