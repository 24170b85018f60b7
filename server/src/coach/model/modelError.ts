import { Problem } from '../../http/problem';

const FAILURE_STATUSES = { unavailable: 503, timeout: 504, invalid_output: 502, refused: 502 };

/** A failed model or transcriber call. Its code is `model_<kind>`, and the request can be retried. */
export class ModelError extends Problem {
  constructor(
    readonly kind: keyof typeof FAILURE_STATUSES,
    detail: string,
    options?: ErrorOptions & { retryAfterSeconds?: number },
  ) {
    super(FAILURE_STATUSES[kind], `model_${kind}`, detail, options);
  }
}
