import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { radius, useTheme } from '../theme';

// Scanners need a margin of 4 modules, and the shortest link that the app encodes is 25 modules wide.
const QUIET_ZONE_RATIO = 4 / 25;

interface QrCodeProps {
  value: string;
  /** The accessibility label. */
  label: string;
  /** Width and height, including the quiet zone. */
  size: number;
  onSvgChange?(svg: Svg | null): void;
}

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ value, label, size, onSvgChange }: QrCodeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, { borderColor: colors.divider }]}>
      <QRCode
        value={value}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
        getRef={onSvgChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
});
