import { normalizeText } from '../../text/normalizeText';
import type { IntakeKind } from '../intakeOptions';

function createWordPattern(words: string): RegExp {
  return new RegExp(`\\b(?:${words.trim().split(/\s+/).join('|').replace(/_/g, ' ')})s?\\b`);
}

const INJECTED_FORM_PATTERN = createWordPattern('inject\\w* shot jab pen syringe subcutaneous\\w* autoinjector');
const ORAL_FORM_PATTERN = createWordPattern('tablet pill capsule oral');
const INJECTED_NAME_PATTERN = createWordPattern(`
  ozempic wegovy mounjaro zepbound saxenda victoza trulicity tirzepatide \\w+glutide insulin lantus humalog novolog
  tresiba humira enbrel dupixent repatha aimovig enoxaparin \\w+mab cypionate enanthate`);

/** In order of precedence: "losartan potassium" is a medication. */
const KIND_PATTERNS: [IntakeKind, RegExp][] = [
  [
    'medication',
    createWordPattern(`
      medication medicine prescription inhaler antibiotic birth_control contraceptive metformin levothyroxine synthroid
      ibuprofen advil paracetamol acetaminophen tylenol aspirin naproxen sertraline bupropion trazodone gabapentin
      warfarin albuterol salbutamol cetirizine loratadine fexofenadine montelukast spironolactone finasteride estradiol
      progesterone allopurinol furosemide methotrexate rybelsus adderall vyvanse predniso\\w+
      \\w+(?:statin|pril|sartan|olol|dipine|prazole|oxetine|alopram|faxine|cillin|mycin|cycline|thiazide|gliflozin|gliptin|glutide|triptan|xaban|azepam)`),
  ],
  [
    'vitamin',
    createWordPattern('(?:multi)?vitamin vit multi prenatal d3 k2 b6 b12 b_12 b_complex folic folate biotin niacin'),
  ],
  [
    'supplement',
    createWordPattern(`
      supplement creatine magnesium zinc iron calcium potassium selenium iodine omega fish_oil krill cod_liver probiotic
      melatonin ashwagandha turmeric curcumin collagen glucosamine coq10 psyllium fiber fibre electrolyte caffeine
      theanine alanine citrulline glutamine bcaa berberine`),
  ],
];

/** Returns the kind that a well-known name or form in `text` suggests, or null. */
export function inferIntakeKind(text: string): IntakeKind | null {
  const words = normalizeText(text);
  if (INJECTED_FORM_PATTERN.test(words)) return 'injection';
  if (INJECTED_NAME_PATTERN.test(words)) return ORAL_FORM_PATTERN.test(words) ? 'medication' : 'injection';
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
