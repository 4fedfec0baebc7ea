import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { MenuItem } from '@/common/api/staffApi.generated';
import { useAdapters } from '../adapters/adapters';
import { createStyles, radius } from '../theme';
import { Icon } from './Icon';

interface ItemPhotoProps {
  photo: MenuItem['photo'];
  size?: number;
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An item's thumbnail, or a tinted icon if it has no photo. */
export function ItemPhoto({ photo, size = 48, isDimmed, style }: ItemPhotoProps): ReactNode {
  const styles = useStyles();
  const { serverUrl } = useAdapters();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }, isDimmed && styles.dimmed, style]}>
      {photo ? (
        <Image
          accessibilityLabel=""
          source={serverUrl + photo.thumbnailPath}
          recyclingKey={photo.thumbnailPath}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="silverware-variant" size={Math.round(size * 0.45)} color="primary" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: tones.primary.tint,
    overflow: 'hidden',
  },
  dimmed: { opacity: 0.4 },
}));
