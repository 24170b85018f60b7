import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout/Flex';
import type { DraftPhoto } from '@/hooks/capture/usePhotoDraft';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII } from '@/theme/tokens';

interface PhotoStripProps {
  photos: readonly DraftPhoto[];
  onRemove: (photo: DraftPhoto) => void;
}

/** Thumbnails of unsent photos. A tap removes one. */
export function PhotoStrip({ photos, onRemove }: PhotoStripProps): ReactElement | null {
  const styles = useStyles();
  if (photos.length === 0) return null;
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Touchable key={photo.id} aria-label={`Remove photo ${index + 1}`} onPress={() => onRemove(photo)}>
          <Image source={photo.file.uri} accessibilityLabel={`Photo ${index + 1}`} style={styles.thumbnail} />
          <View style={styles.removeMark}>
            <Icon icon={X} color="textInverse" size={12} />
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: { width: 56, height: 56, borderRadius: RADII.control, backgroundColor: colors.track },
  removeMark: {
    position: 'absolute',
    top: 3,
    right: 3,
    padding: 4,
    borderRadius: RADII.round,
    backgroundColor: colors.text,
  },
}));
