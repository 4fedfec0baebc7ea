import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CouponTemplate } from '@/common/api/staffApi.generated';
import { formatCouponValue } from '@/common/coupons';
import { AppText } from '@/src/components/AppText';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { useFormatters } from '@/src/hooks/useFormatters';
import { radius, spacing, useTheme } from '@/src/theme';
import { useCouponTermsFormatter } from '../hooks/useCouponTermsFormatter';
import { getTemplateTone } from '../utils/marketingAppearance';

/** A template's title, terms and discount. `children` go under the terms. */
export function CouponSummary({ template, children }: { template: CouponTemplate; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const formatters = useFormatters();
  const tone = getTemplateTone(template);
  const formatTerms = useCouponTermsFormatter();
  return (
    <Row gap="md" align="flex-start">
      <Column grow gap="xs" style={styles.text}>
        <AppText variant="subtitle" numberOfLines={2}>
          {template.title}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {formatTerms(template)}
        </AppText>
        {children}
      </Column>
      <View style={[styles.valueTile, { backgroundColor: tones[tone].tint }]}>
        <AppText variant="headline" color={tone} numberOfLines={1} adjustsFontSizeToFit>
          {formatCouponValue(template, formatters)}
        </AppText>
        <AppText variant="captionStrong" color={tone}>
          {t('marketing.coupons.off')}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'center' },
  valueTile: {
    minWidth: 80,
    maxWidth: '55%',
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.card,
  },
});
