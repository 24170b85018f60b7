import { MOOD_LABELS } from '../../recovery/metricDisplay';
import type { MetricType } from '../../recovery/metricOptions';
import type { StatedReading } from './coachCommand';
import { parseQuantity } from './parseQuantity';
import { parseSleepTimes } from './parseSleepTimes';
import type { UnitName } from './quantity';

const LINK_SOURCE = '(?: (?:is|was|of|as|at|to|reading|now)|:| ?=| [-–](?= ))* ?';

function createReadingPattern(nameSource: string, suffixSource = ''): RegExp {
  return new RegExp(`^(?:(?:set|update) (?:my )?)?(?:${nameSource})${LINK_SOURCE}(.+?)(?:${suffixSource})?(?: now)?$`);
}

const VOLUME_UNIT_NAMES: UnitName[] = ['ml', 'l', 'fl_oz', 'cup', 'glass'];

/** Each pattern captures the quantity. Null among the units allows a bare number. */
const READING_FORMS: [type: MetricType, pattern: RegExp, units: (UnitName | null)[]][] = [
  [
    'weight',
    createReadingPattern(
      '(?:current |morning |new )?(?:body ?)?weight|wt|weigh(?:ed)?(?:[ -]in| myself)?|(?:the )?scale (?:says|said)',
    ),
    ['kg', 'lb', 'stone', null],
  ],
  ['weight', /^(?:i'?m|am) (?:at |down to |up to )?(.+)$/, ['kg', 'lb', 'stone']],
  ['water_ml', createReadingPattern('water'), [...VOLUME_UNIT_NAMES, null]],
  ['water_ml', /^(?:drank|drunk) (.+)$/, ['ml', 'l', 'fl_oz']],
  ['water_ml', /^(?:drank |drunk |had |\+ ?)?(.+?)(?: of)? water$/, VOLUME_UNIT_NAMES],
  ['glucose', createReadingPattern('(?:fasting )?(?:(?:blood )?glucose|blood sugar|bg)'), ['mmol_l', 'mg_dl', null]],
  ['sleep_min', createReadingPattern('slept(?: for)?|sleep'), ['h', 'min', null]],
  ['sleep_min', /^(?:got |had )?(.+?)(?: of)? sleep$/, ['h', 'min']],
  ['hrv', createReadingPattern('hrv', ' ?ms'), [null]],
  ['rhr', createReadingPattern('rhr|resting (?:hr|heart rate|pulse)', ' ?bpm'), [null]],
  ['mood', createReadingPattern('mood', '/5| out of 5'), [null]],
  ['cycle_day', createReadingPattern('(?:cycle|period) day'), [null]],
  ['cycle_day', /^day (\d+) of my (?:cycle|period)$/, [null]],
];

const PRESSURE_NAME_SOURCE = '(?:bp|blood pressure)';
const BLOOD_PRESSURE_PATTERNS = [
  new RegExp(`^${PRESSURE_NAME_SOURCE}${LINK_SOURCE}(\\d+) ?(?:[/-]|over) ?(\\d+)(?: ?mm ?hg)?(?: pulse \\d+)?$`),
  new RegExp(`^(\\d{3}|[89]\\d) ?(?:/|over) ?([3-9]\\d|1\\d\\d)(?: ?mm ?hg)?(?: ${PRESSURE_NAME_SOURCE})?$`),
];
const MOOD_WORD_PATTERN = createReadingPattern('mood');
const PERIOD_START_PATTERN =
  /^(?:period (?:just )?(?:start|started|began|came)|(?:started|got) (?:my )?period|first day of my period)$/;
const MAX_SLEEP_HOURS = 24;

/** Parses one lowercase statement of a body reading. Blood pressure gives two readings; other text gives null. */
export function parseReadings(text: string, locale: string): StatedReading[] | null {
  const pressure = BLOOD_PRESSURE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (pressure) {
    return [
      { type: 'bp_sys', value: Number(pressure[1]), unit: null },
      { type: 'bp_dia', value: Number(pressure[2]), unit: null },
    ];
  }
  if (PERIOD_START_PATTERN.test(text)) return [{ type: 'cycle_day', value: 1, unit: null }];
  const sleepMinutes = parseSleepTimes(text);
  if (sleepMinutes) return [{ type: 'sleep_min', value: sleepMinutes, unit: 'min' }];
  const moodWord = MOOD_WORD_PATTERN.exec(text)?.[1]?.replace(/^ok$/, 'okay');
  const moodIndex = MOOD_LABELS.findIndex((label) => label.toLowerCase() === moodWord);
  if (moodIndex >= 0) return [{ type: 'mood', value: moodIndex + 1, unit: null }];

  for (const [type, pattern, units] of READING_FORMS) {
    const quantityText = pattern.exec(text)?.[1]?.replace(/^(\d+):(\d\d)(?: ?h\w*)?$/, '$1h$2');
    const quantity = quantityText === undefined ? null : parseQuantity(quantityText, units, locale);
    if (!quantity) continue;
    const isInHours = type === 'sleep_min' && quantity.unit === null && quantity.value <= MAX_SLEEP_HOURS;
    return [{ type, value: quantity.value, unit: isInHours ? 'h' : quantity.unit }];
  }
  return null;
}
