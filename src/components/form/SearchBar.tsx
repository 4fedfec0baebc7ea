import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { SearchField } from './SearchField';

/** A focused SearchField, for a Screen's `toolbar`. */
export function SearchBar(props: ComponentProps<typeof SearchField>): ReactNode {
  return (
    <View style={useStyles().bar}>
      <SearchField autoFocus {...props} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
