import { type ReactElement, useState } from 'react';

import { PageIntro } from '@/components/account/PageIntro';
import { Button } from '@/components/ui/controls/Button';
import type { Option } from '@/components/ui/controls/option';
import { OptionList } from '@/components/ui/controls/OptionList';
import { hasErrorCode } from '@/lib/api/apiError';
import type { FileNotation } from '@/lib/imports/readImportFile';

import { ImportPage } from '../ImportPage';

interface Question {
  errorCode: string;
  title: string;
  message: string;
  options: Option<FileNotation>[];
}

const QUESTIONS: Question[] = [
  {
    errorCode: 'import_ambiguous_date',
    title: 'Day or month first?',
    message: 'How does this file write dates?',
    options: [
      { value: { dateOrder: 'day_first' }, label: 'Day first', description: '03/02 is February 3' },
      { value: { dateOrder: 'month_first' }, label: 'Month first', description: '03/02 is March 2' },
    ],
  },
  {
    errorCode: 'import_ambiguous_number',
    title: 'Point or comma?',
    message: 'How does this file write decimals?',
    options: [
      { value: { decimalSeparator: 'point' }, label: 'With a point', description: '2.500 is two and a half' },
      { value: { decimalSeparator: 'comma' }, label: 'With a comma', description: '2,500 is two and a half' },
    ],
  },
];

/** Returns the question whose answer resolves `error`, if there is one. */
export function findNotationQuestion(error: unknown): Question | undefined {
  return QUESTIONS.find(({ errorCode }) => hasErrorCode(error, errorCode));
}

interface NotationQuestionProps {
  question: Question;
  /** Names the ambiguous value and its line. */
  cause: string;
  onAnswer: (answer: FileNotation) => unknown;
}

export function NotationQuestion({
  question: { title, message, options },
  cause,
  onAnswer,
}: NotationQuestionProps): ReactElement {
  const [answer, setAnswer] = useState<FileNotation | null>(null);
  return (
    <ImportPage footer={<Button label="Continue" disabled={!answer} onPress={() => answer && onAnswer(answer)} />}>
      <PageIntro title={title} message={`${cause}. ${message}`} />
      <OptionList label={title} options={options} value={answer} onChange={setAnswer} />
    </ImportPage>
  );
}
