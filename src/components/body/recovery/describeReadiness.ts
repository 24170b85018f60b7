import { LOW_READINESS_SCORE, type Readiness, READINESS_REQUIRED_DAYS } from '@core/recovery/readiness';

const HIGH_READINESS_SCORE = 60;

interface ReadinessDescription {
  /** Fits one line of a half-width tile. */
  status: string;
  explanation: string;
}

function describeMissingScore({ signals, dataDayCount }: Readiness): ReadinessDescription {
  const progress = `${dataDayCount} of ${READINESS_REQUIRED_DAYS} days`;
  if (signals.hrv.baseline !== null || signals.rhr.baseline !== null)
    return {
      status: `${progress} · add today`,
      explanation: 'Your usual is known. Today’s HRV or resting heart rate will complete your score.',
    };
  return {
    status: `Calibrating · ${progress}`,
    explanation: 'Readiness compares you with your own usual, so it needs HRV or resting heart rate from three days.',
  };
}

function describeScore(score: number): ReadinessDescription {
  if (score < LOW_READINESS_SCORE)
    return {
      status: 'Below your usual',
      explanation: 'Days like this are common. If you train, a lighter version is there for you.',
    };
  if (score > HIGH_READINESS_SCORE)
    return { status: 'Above your usual', explanation: 'You look well rested next to your last two weeks.' };
  return { status: 'About your usual', explanation: 'Your signals are in line with your last two weeks.' };
}

export function describeReadiness(readiness: Readiness): ReadinessDescription {
  if (readiness.score === null) return describeMissingScore(readiness);
  const description = describeScore(readiness.score);
  if (!readiness.isPartial) return description;
  const missingSignal = readiness.signals.hrv.points === null ? 'HRV' : 'resting heart rate';
  return {
    status: `${description.status} · partial`,
    explanation: `This score leaves out ${missingSignal}, which needs a reading today and two in the last 14 days.`,
  };
}
