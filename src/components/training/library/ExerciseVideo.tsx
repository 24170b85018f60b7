import { useIsFocused } from 'expo-router';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Video from 'react-native-video';

import { Notice } from '@/components/ui/feedback/Notice';
import { showToast } from '@/lib/toasts';
import { RADII, THEMES } from '@/theme/tokens';

function openLink(url: string): Promise<void> {
  return Linking.openURL(url).catch(() => showToast({ message: 'Couldn’t open this link.' }));
}

export function ExerciseVideo({ url }: { url: string }): ReactElement {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Notice
        icon={VideoOff}
        color="training"
        title="This video can’t play here"
        message="You may be offline, or the link leads to a page instead of a video file."
        action={{ label: 'Open link', onPress: () => openLink(url) }}
      />
    );
  }

  return (
    <View role="group" aria-label="Demo video" style={styles.frame}>
      <Video
        source={{ uri: url }}
        paused={!isFocused || isMotionReduced}
        controls
        muted
        repeat
        // These two keep the member's music playing, on iOS and on Android.
        mixWithOthers="mix"
        disableFocus
        resizeMode="contain"
        onError={() => setHasFailed(true)}
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: THEMES.dark.colors.surface,
  },
  video: { flex: 1 },
});
