import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/src/components/AppText';
import type { IconName } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { ProgressBar } from '@/src/components/ProgressBar';
import { spacing } from '@/src/theme';

export const STEP_NAMES = ['details', 'hours', 'deliveryArea'] as const;

export type StepName = (typeof STEP_NAMES)[number];

const STEP_ICONS: Record<StepName, IconName> = {
  details: 'storefront-outline',
  hours: 'clock-outline',
  deliveryArea: 'moped-outline',
};

interface WizardStepProps {
  stepName: StepName;
  footer: ReactNode;
  children: ReactNode;
  onBack(): void;
}

export function WizardStep({ stepName, footer, children, onBack }: WizardStepProps): ReactNode {
  const { t } = useTranslation();
  const stepNumber = STEP_NAMES.indexOf(stepName) + 1;
  const progressLabel = t('common.stepOf', { step: stepNumber, total: STEP_NAMES.length });
  return (
    <Screen title={t('store.wizard.title')} subtitle={progressLabel} footer={footer} onBack={onBack}>
      {/* The key resets the scroll position for each step. */}
      <ScrollContent key={stepName}>
        <ProgressBar label={progressLabel} fraction={stepNumber / STEP_NAMES.length} />
        <Row gap="md" style={styles.heading}>
          <IconTile icon={STEP_ICONS[stepName]} size={56} />
          <Column grow>
            <AppText role="heading" variant="title">
              {t(`store.wizard.${stepName}.title`)}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {t(`store.wizard.${stepName}.message`)}
            </AppText>
          </Column>
        </Row>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.xs } });
