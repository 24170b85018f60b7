import { type DestinationStream, type Logger, pino } from 'pino';

/** Omits the message: database, SMTP and model errors quote the values that caused them. */
function serializeError(error: Error & { code?: string; constraint?: string }): object {
  const stackFrames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line));
  return { type: error.name, code: error.code, constraint: error.constraint, stack: stackFrames?.join('\n') };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
