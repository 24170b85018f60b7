import type { z } from 'zod';

/** What a task sends to the model. Every field but `images` is serialized as JSON data. */
export interface TaskInput {
  /** JPEG files. */
  images?: Buffer[];
}

export interface CoachTask<Input, Output> {
  instructions: string;
  /** An object schema whose fields are all required (use `nullable`), as strict structured output demands. */
  outputSchema: z.ZodType<Output>;
  /** Never set; it carries the input type to `TaskMethods`. */
  input?: Input;
}

/** One typed method for each task. */
export type TaskMethods<Tasks> = {
  [Name in keyof Tasks]: Tasks[Name] extends CoachTask<infer Input, infer Output>
    ? (input: Input) => Promise<Output>
    : never;
};
