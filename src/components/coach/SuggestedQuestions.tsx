import type { CoachContext } from '@core/coach/coachContext';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/controls/Chip';
import { Row } from '@/components/ui/layout/Flex';
import { Section } from '@/components/ui/layout/Section';
import { useActiveGoal } from '@/hooks/plan/useGoal';

const QUESTIONS: Record<CoachContext['screen'] | 'chat' | 'endurance', string[]> = {
  endurance: ['How was my training last week?', 'How is my sleep?', 'What’s my plan?', 'What’s left today?'],
  chat: [
    'How was my protein last week?',
    'Do I eat more after short nights?',
    'Is my squat going up?',
    'What’s left today?',
  ],
  workout: ['Swap this exercise', 'Am I getting stronger at this?', 'Which muscles are recovered?'],
  review: ['Does this fit my day?', 'How was my protein this week?'],
  menu: ['What should I order?', 'What’s left today?'],
};

interface SuggestedQuestionsProps {
  context: CoachContext | undefined;
  onSelect: (question: string) => void;
}

export function SuggestedQuestions({ context, onSelect }: SuggestedQuestionsProps): ReactElement {
  const defaultTopic = useActiveGoal()?.type === 'endurance' ? 'endurance' : 'chat';
  return (
    <Section title="Try asking">
      <Row wrap gap={6}>
        {QUESTIONS[context?.screen ?? defaultTopic].map((question) => (
          <Chip key={question} label={question} onPress={() => onSelect(question)} />
        ))}
      </Row>
    </Section>
  );
}
