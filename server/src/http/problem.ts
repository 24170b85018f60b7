import { z } from 'zod';

export const problemSchema = z
  .object({ title: z.string(), status: z.int(), code: z.string(), detail: z.string() })
  .meta({ id: 'Problem' });

/** An error that is sent as `application/problem+json`. Clients branch on `code`, which is stable. */
export class Problem extends Error {
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(detail, options);
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** Describes the first three issues, each with its field path. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 3)
    .map((issue) => (issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message))
    .join('; ');
}
