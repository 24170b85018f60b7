import type { FoodLogMethod } from '@core/nutrition/foodOptions';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import Utensils from 'lucide-react-native/icons/utensils';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';

const METHOD_ICONS: Partial<Record<FoodLogMethod, LucideIcon>> = {
  photo: Camera,
  video: Video,
  voice: Mic,
  text: Keyboard,
};

export function SourceNote({ method, note }: { method: FoodLogMethod; note: string }): ReactElement {
  return (
    <Row gap={10}>
      <IconTile icon={METHOD_ICONS[method] ?? Utensils} color="nutrition" />
      <Text color="textSecondary" numberOfLines={4} fill>
        {note}
      </Text>
    </Row>
  );
}
