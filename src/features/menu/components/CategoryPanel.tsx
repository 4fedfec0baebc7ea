import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { EditableItem } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { Touchable } from '@/src/components/Touchable';
import { ALL_CATEGORIES, type CategoryFilter } from '@/src/hooks/useCategoryFilter';
import { createStyles, radius, spacing } from '@/src/theme';

interface CategoryPanelProps extends Omit<CategoryFilter, 'categoryId'> {
  items: EditableItem[];
}

/** The wide layout's category filter. */
export function CategoryPanel({ options, value, items, onChange }: CategoryPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <SectionTitle title={t('menu.category.listTitle')} />
        <View role="radiogroup">
          {options.map((option) => (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              style={[styles.row, option.value === value && styles.selectedRow]}
              onPress={() => onChange(option.value)}
            >
              <AppText grow variant="bodyStrong" color={option.value === value ? 'primary' : 'text'} numberOfLines={2}>
                {option.label}
              </AppText>
              <AppText variant="detail" color="textSecondary">
                {items.filter((item) => [ALL_CATEGORIES, item.categoryId].includes(option.value)).length}
              </AppText>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  panel: { width: 280, borderRightWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xxxl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  selectedRow: { backgroundColor: tones.primary.tint },
}));
