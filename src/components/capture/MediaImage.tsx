import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useMediaImage } from '@/hooks/capture/useMediaImage';
import { createThemedStyles } from '@/theme/themeContext';
import { RADII } from '@/theme/tokens';

interface MediaImageProps {
  mediaId: string;
  label: string;
  /** Gives the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** One of the member's uploaded photos. A tap shows it uncropped. */
export function MediaImage({ mediaId, label, style }: MediaImageProps): ReactElement {
  const styles = useStyles();
  const { uri, hasFailed } = useMediaImage(mediaId);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isExpanded, setIsExpanded] = useState(false);

  if (!uri) {
    return (
      <View role="img" aria-label={`${label}, ${hasFailed ? 'unavailable' : 'loading'}`} style={[styles.frame, style]}>
        {hasFailed && <Icon icon={ImageOff} color="textTertiary" />}
      </View>
    );
  }
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsExpanded(true)} style={[styles.frame, style]}>
        <Image
          source={uri}
          accessibilityLabel={label}
          cachePolicy="memory"
          recyclingKey={mediaId}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      <Sheet visible={isExpanded} title={label} onClose={() => setIsExpanded(false)}>
        <Image
          source={uri}
          accessibilityLabel={label}
          cachePolicy="memory"
          style={[styles.expanded, { aspectRatio }]}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.track },
  expanded: { width: '100%', borderRadius: RADII.card },
}));
