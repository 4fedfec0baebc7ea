import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Banner } from '@/src/components/feedback/Banner';
import { showToast } from '@/src/components/feedback/toast';
import { Icon } from '@/src/components/Icon';
import { ItemPhoto } from '@/src/components/ItemPhoto';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Touchable } from '@/src/components/Touchable';
import { useSubmit } from '@/src/hooks/useSubmit';
import { createStyles, MIN_TOUCH_SIZE, radius, shadows, spacing } from '@/src/theme';
import type { ItemFormValues } from '../utils/itemForm';
import { pickPhoto, type PhotoSource } from '../utils/pickPhoto';

const PREVIEW_SIZE = 104;

interface PhotoCardProps {
  photo: ItemFormValues['photo'];
  onChange(photo: ItemFormValues['photo']): void;
}

export function PhotoCard({ photo, onChange }: PhotoCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [latestSource, setLatestSource] = useState<PhotoSource>();
  const picker = useSubmit(
    async (_idempotencyHeader, source: PhotoSource) => {
      setLatestSource(source);
      const result = await pickPhoto(source);
      setIsCameraDenied(result.status === 'denied');
      if (result.status === 'picked') {
        onChange(result.file);
      }
    },
    () => showToast(t('menu.photo.unreadable'), 'error'),
  );
  const activeSource = picker.isSubmitting ? latestSource : undefined;

  return (
    <Card>
      <Row gap="md">
        <View>
          {photo && 'uri' in photo ? (
            <Image accessibilityLabel={t('menu.photo.title')} source={photo.uri} style={styles.preview} />
          ) : (
            <ItemPhoto photo={photo} size={PREVIEW_SIZE} />
          )}
          {photo && (
            <Touchable aria-label={t('menu.photo.remove')} style={styles.removeButton} onPress={() => onChange(null)}>
              <View style={styles.removeIcon}>
                <Icon name="close" size={18} />
              </View>
            </Touchable>
          )}
        </View>
        <Column grow gap="sm">
          <Button
            variant="tinted"
            icon="camera-outline"
            label={t('menu.photo.take')}
            isLoading={activeSource === 'camera'}
            style={styles.sourceButton}
            onPress={() => picker.submit('camera')}
          />
          <Button
            variant="tinted"
            icon="image-outline"
            label={t('menu.photo.choose')}
            isLoading={activeSource === 'library'}
            style={styles.sourceButton}
            onPress={() => picker.submit('library')}
          />
        </Column>
      </Row>
      {isCameraDenied && (
        <Banner
          icon="camera-off-outline"
          message={t('menu.photo.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radius.md },
  sourceButton: { paddingHorizontal: spacing.xs },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
