import { z } from 'zod';

import { describeIssues } from '../../http/problem';
import { ModelError } from './modelError';

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

/** Some servers ignore the response schema and put reasoning or a code fence around the JSON object. */
function extractJson(content: string): unknown {
  const answer = content.split('</think>').at(-1) ?? '';
  const jsonText = [...answer.matchAll(/```(?:json)?([\s\S]*?)```/g)].at(-1)?.[1] ?? answer;
  try {
    return JSON.parse(jsonText.slice(jsonText.indexOf('{'), jsonText.lastIndexOf('}') + 1));
  } catch {
    throw new ModelError('invalid_output', 'The model reply holds no JSON object');
  }
}

/** Returns the validated task output in a chat completion, or throws a `ModelError`. */
export function parseCompletion<Output>(completion: unknown, outputSchema: z.ZodType<Output>): Output {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) throw new ModelError('invalid_output', 'The model server did not return a chat completion');
  if (choice.message.refusal || choice.finish_reason === 'content_filter')
    throw new ModelError('refused', 'The model refused the request');
  if (choice.finish_reason === 'length') throw new ModelError('invalid_output', 'The model reply was truncated');

  const { data: output, error } = outputSchema.safeParse(extractJson(choice.message.content ?? ''));
  if (error) throw new ModelError('invalid_output', `The model reply is invalid: ${describeIssues(error)}`);
  return output;
}
