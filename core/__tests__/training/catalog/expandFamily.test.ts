import { expandFamily } from '@core/training/catalog/expandFamily';

const [benchPress, closeGripPress, pausedPress, singleArmPress] = expandFamily({
  demoId: 'bench-press',
  pattern: 'horizontal_push',
  primaryMuscle: 'chest',
  secondaryMuscles: ['triceps', 'shoulders'],
  keywords: [],
  steps: ['Lower.', 'Press.'],
  cues: [],
  variants: [
    {
      id: 'press',
      name: 'Press',
      aliases: ['Bench'],
      popularity: 5,
      implement: 'barbell',
      setup: 'Unrack.',
      variations: [
        { id: 'close', name: 'Close press', primaryMuscle: 'triceps', grip: 'close', setupNote: 'Hands in.' },
        { id: 'paused', name: 'Paused press', executionNote: 'Pause.' },
      ],
    },
    { id: 'single', name: 'Single-arm press', implement: 'band', singleArm: true, setup: 'Hold one end.' },
  ],
});

describe('expandFamily', () => {
  it('puts the setup before the steps of the family', () => {
    expect(benchPress?.steps).toEqual(['Unrack.', 'Lower.', 'Press.']);
  });

  it('puts the setup note of a variation after the setup of its variant', () => {
    expect(closeGripPress?.steps).toEqual(['Unrack.', 'Hands in.', 'Lower.', 'Press.']);
  });

  it('puts the execution note of a variation after the steps of the family', () => {
    expect(pausedPress?.steps).toEqual(['Unrack.', 'Lower.', 'Press.', 'Pause.']);
  });

  it('ends a single-arm exercise with the other side', () => {
    expect(singleArmPress?.steps.at(-1)).toBe('Finish the set, then repeat on the other side.');
  });

  it('makes the primary muscle of the family secondary when an entry overrides it', () => {
    expect(closeGripPress).toMatchObject({ primaryMuscle: 'triceps', secondaryMuscles: ['chest', 'shoulders'] });
  });

  it('does not pass aliases or popularity to a variation', () => {
    expect(closeGripPress).toMatchObject({ aliases: [], popularity: 1 });
  });

  it('combines the demo fields of the family, variant and variation', () => {
    expect(closeGripPress?.demo).toEqual({ id: 'bench-press', implement: 'barbell', grip: 'close' });
  });

  it('derives equipment and measure from the implement', () => {
    expect(singleArmPress).toMatchObject({ equipment: 'band', measure: 'reps' });
  });
});
