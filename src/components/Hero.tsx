import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';

/** A filled panel for the one figure that a sheet is about. Its text uses the `onFilled` color. */
export function Hero({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().hero}>{children}</View>;
}

export function AmountHero({ label, amountText }: { label: string; amountText: string }): ReactNode {
  return (
    <Hero>
      <AppText variant="detail" color="onFilled" align="center">
        {label}
      </AppText>
      <AppText variant="display" color="onFilled">
        {amountText}
      </AppText>
    </Hero>
  );
}

const useStyles = createStyles(({ tones }) => ({
  hero: { alignItems: 'center', padding: spacing.lg, borderRadius: radius.sheet, backgroundColor: tones.primary.color },
}));
