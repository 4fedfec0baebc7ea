import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { AppText } from '@/src/components/AppText';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { SCROLL_END_PADDING } from '@/src/components/layout/ScrollContent';
import { createStyles, MAX_CONTENT_WIDTH, radius, shadows, spacing } from '@/src/theme';
import { returnToMenu } from '../utils/menuNavigation';

// Above the scroll view's own touch slop, so that a swipe outside a handle scrolls the list.
const DRAG_ACTIVATION_DISTANCE = 20;

interface ReorderListProps<Entry> {
  entries: Entry[];
  onMove(entry: Entry, index: number): void;
}

export function ReorderList<Entry extends { id: string; name: string }>({
  entries,
  onMove,
}: ReorderListProps<Entry>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleDragEnd({ from, to }: { from: number; to: number }): void {
    const entry = entries[from];
    if (entry && from !== to) {
      onMove(entry, to);
    }
  }

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="sort"
        title={t('menu.reorder.emptyTitle')}
        message={t('menu.reorder.emptyMessage')}
        action={{ label: t('menu.item.backToMenu'), onPress: returnToMenu }}
      />
    );
  }
  return (
    <DraggableFlatList
      data={entries}
      keyExtractor={(entry) => entry.id}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <AppText variant="detail" color="textSecondary" style={styles.hint}>
          {t('menu.reorder.hint')}
        </AppText>
      }
      renderItem={({ item: entry, drag, isActive }) => {
        const index = entries.indexOf(entry);
        const { name } = entry;
        return (
          <View style={styles.cell}>
            <View style={[styles.row, isActive && styles.activeRow]}>
              {/* A drag needs a pointer. Keyboards and screen readers use the arrow buttons. */}
              <Pressable
                aria-hidden
                tabIndex={-1}
                testID={`drag-handle-${entry.id}`}
                style={styles.handle}
                onPressIn={drag}
              >
                <Icon name="drag" size={26} color={isActive ? 'primary' : 'textSecondary'} />
              </Pressable>
              <AppText grow variant="bodyStrong" numberOfLines={2}>
                {name}
              </AppText>
              <IconButton
                icon="arrow-up"
                label={t('menu.reorder.moveUp', { name })}
                disabled={index === 0}
                onPress={() => onMove(entry, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={t('menu.reorder.moveDown', { name })}
                disabled={index === entries.length - 1}
                onPress={() => onMove(entry, index + 1)}
              />
            </View>
          </View>
        );
      }}
      onDragBegin={() => void selectionAsync()}
      onDragEnd={handleDragEnd}
    />
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  list: { flex: 1 },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingBottom: SCROLL_END_PADDING },
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  cell: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  activeRow: { backgroundColor: tones.primary.tint, boxShadow: shadows.floating },
  handle: { width: 48, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
}));
