import { IMPORT_SOURCE_LABELS, IMPORT_SOURCES, type ImportSource } from '@core/imports/importOptions';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Info from 'lucide-react-native/icons/info';
import Utensils from 'lucide-react-native/icons/utensils';
import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/ui/feedback/Notice';
import { Card, ListCard } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/tokens';

interface SourceGuide {
  icon: LucideIcon;
  color: ColorName;
  content: string;
  steps: string[];
  note: string;
}

const SOURCE_GUIDES: Record<ImportSource, SourceGuide> = {
  strong: {
    icon: Dumbbell,
    color: 'training',
    content: 'Workouts, sets and notes',
    steps: [
      'In Strong, open Profile, then Settings.',
      'Tap Export Strong Data. On Android it’s called Export Data.',
      'Save the file to your phone, then choose it here.',
    ],
    note: 'Set Strong to English or German before you export. If the file doesn’t say kilograms or pounds, you’ll be asked.',
  },
  hevy: {
    icon: BicepsFlexed,
    color: 'training',
    content: 'Workouts, sets and notes',
    steps: [
      'In Hevy, open Profile, then Settings.',
      'Tap Export & Import Data, and export your workouts.',
      'Save the file to your phone, then choose it here.',
    ],
    note: 'Warm-ups stay warm-ups. Drop sets and sets to failure count as working sets.',
  },
  myfitnesspal: {
    icon: Utensils,
    color: 'nutrition',
    content: 'Meal totals and weigh-ins',
    steps: [
      'In MyFitnessPal, ask for a file export. It may need Premium.',
      'Download the zip file from the email that you get, and unzip it.',
      'Choose the Nutrition file for meals, then the Measurement file for weigh-ins.',
    ],
    note: 'MyFitnessPal exports the total of each meal, without the foods in it.',
  },
  cronometer: {
    icon: Apple,
    color: 'nutrition',
    content: 'Foods, calories and macros',
    steps: [
      'On Cronometer’s website, open Account, then Export Data.',
      'Pick a date range and export Food & Recipe Entries.',
      'Save the servings file to your phone, then choose it here.',
    ],
    note: 'Calories, protein, carbs and fat come across. Vitamins and minerals don’t.',
  },
};

function GuideSheet({ source, onClose }: { source: ImportSource; onClose: () => void }): ReactElement {
  const { steps, note } = SOURCE_GUIDES[source];
  return (
    <Sheet visible title={`Export from ${IMPORT_SOURCE_LABELS[source]}`} onClose={onClose}>
      <Card gap={14}>
        {steps.map((step, index) => (
          <Row key={step} gap={12} align="flex-start" accessible>
            <Text variant="numberSmall" color="textTertiary">
              {index + 1}
            </Text>
            <Text fill>{step}</Text>
          </Row>
        ))}
      </Card>
      <Notice icon={Info} color="body" message={note} />
    </Sheet>
  );
}

export function SourceGuides(): ReactElement {
  const [openSource, setOpenSource] = useState<ImportSource | null>(null);
  return (
    <Section title="How to get your file">
      <ListCard>
        {IMPORT_SOURCES.map((source) => {
          const { icon, color, content } = SOURCE_GUIDES[source];
          return (
            <ListRow
              key={source}
              icon={icon}
              iconColor={color}
              title={IMPORT_SOURCE_LABELS[source]}
              subtitle={content}
              onPress={() => setOpenSource(source)}
            />
          );
        })}
      </ListCard>
      {openSource && <GuideSheet source={openSource} onClose={() => setOpenSource(null)} />}
    </Section>
  );
}
