import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipsProps<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** A single choice, as chips that wrap. */
export function Chips<Value extends string | number>({ options, value, onChange }: ChipsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          style={styles.touchTarget}
          onPress={() => onChange(option.value)}
        >
          <View style={[styles.chip, option.value === value && styles.selectedChip]}>
            <AppText variant="label" color={option.value === value ? 'onFilled' : 'neutral'}>
              {option.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** Chips in a scrolling bar, for a Screen's `toolbar`. */
export function ChipBar<Value extends string | number>(props: ChipsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.barContent}
      >
        <Chips {...props} />
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.tint,
  },
  selectedChip: { backgroundColor: tones.primary.color },
  bar: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  barContent: { paddingHorizontal: spacing.lg, paddingVertical: 5 },
}));
