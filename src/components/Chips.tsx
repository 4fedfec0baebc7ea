import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle, type ViewProps } from 'react-native';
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

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  isSelected: boolean;
  numberOfLines?: number;
  onPress(): void;
}

function Chip({ label, isSelected, numberOfLines, ...touchableProps }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} style={styles.touchTarget} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          variant="label"
          color={isSelected ? 'onFilled' : 'neutral'}
          align="center"
          numberOfLines={numberOfLines}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A single choice, as chips that wrap. */
export function Chips<Value extends string | number>({ options, value, onChange }: ChipsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={[styles.group, styles.wrappingGroup]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** Centers a chip that is not fully visible. `layout` is relative to the first chip. */
function revealChip(scrollView: ScrollView | null, layout: LayoutRectangle | undefined): void {
  const viewport = scrollView?.getNativeScrollRef();
  if (!scrollView || !viewport || !layout) {
    return;
  }
  const left = spacing.lg + layout.x;
  const spareWidth = viewport.clientWidth - layout.width;
  if (left < viewport.scrollLeft || left > viewport.scrollLeft + spareWidth) {
    scrollView.scrollTo({ x: Math.max(0, left - spareWidth / 2) });
  }
}

/** Chips in a scrolling bar, for a Screen's `toolbar`. The bar keeps the selected chip visible. */
export function ChipBar<Value extends string | number>({ options, value, onChange }: ChipsProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipLayouts, setChipLayouts] = useState<Record<string | number, LayoutRectangle>>({});
  const selectedLayout = value === undefined ? undefined : chipLayouts[value];
  useEffect(() => revealChip(scrollViewRef.current, selectedLayout), [selectedLayout]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.barContent}
      >
        <View role="radiogroup" style={styles.group}>
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              isSelected={option.value === value}
              numberOfLines={1}
              onLayout={({ nativeEvent: { layout } }) =>
                setChipLayouts((layouts) => ({ ...layouts, [option.value]: layout }))
              }
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrappingGroup: { flexWrap: 'wrap' },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.tint,
  },
  selectedChip: { backgroundColor: tones.primary.color },
  bar: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  barContent: { paddingHorizontal: spacing.lg, paddingVertical: 5 },
}));
