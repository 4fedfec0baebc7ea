import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '@/src/components/AppText';
import { Button, type ButtonProps } from '@/src/components/Button';
import { Banner } from '@/src/components/feedback/Banner';
import type { IconName } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { ProgressBar } from '@/src/components/ProgressBar';
import { spacing, useTheme } from '@/src/theme';
import type { ImportWizard } from '../hooks/useImportWizard';
import type { ImportKind } from '../utils/importApi';

const STEP_NAMES = ['file', 'columns', 'preview'] as const;

export interface StepProps {
  kind: ImportKind;
  wizard: ImportWizard;
}

interface StepScreenProps extends StepProps {
  stepName: (typeof STEP_NAMES)[number];
  icon: IconName;
  message: string;
  action: ButtonProps;
  children: ReactNode;
}

function RequestProgress({ wizard: { uploadFraction, isCommitting } }: { wizard: ImportWizard }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const serverLabel = t(isCommitting ? 'imports.progress.committing' : 'imports.progress.parsing');
  const label =
    uploadFraction < 1 ? t('imports.progress.uploading', { percent: Math.floor(uploadFraction * 100) }) : serverLabel;
  return (
    <Column gap="sm" style={styles.progress}>
      <Row>
        <ActivityIndicator aria-label={t('common.loading')} color={tones.primary.color} />
        <AppText grow variant="label" aria-live="polite">
          {label}
        </AppText>
      </Row>
      {uploadFraction < 1 && <ProgressBar label={label} fraction={uploadFraction} />}
    </Column>
  );
}

export function StepScreen({ kind, wizard, stepName, icon, message, action, children }: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const stepNumber = STEP_NAMES.indexOf(stepName) + 1;
  const stepLabel = t('common.stepOf', { step: stepNumber, total: STEP_NAMES.length });
  const isBusy = wizard.isPreviewing || wizard.isCommitting;
  return (
    <Screen
      title={t(`imports.${kind}.title`)}
      subtitle={stepLabel}
      footer={
        <Column grow gap="sm">
          {wizard.errorMessage !== undefined && (
            <Column role="alert">
              <Banner icon="alert-circle-outline" tone="error" message={wizard.errorMessage} />
            </Column>
          )}
          {isBusy ? <RequestProgress wizard={wizard} /> : <Button {...action} />}
        </Column>
      }
      onBack={wizard.draft && !isBusy ? wizard.showPreviousStep : undefined}
    >
      <ScrollContent>
        <ProgressBar label={stepLabel} fraction={stepNumber / STEP_NAMES.length} />
        <Row gap="md" style={styles.heading}>
          <IconTile icon={icon} size={56} />
          <Column grow>
            <AppText role="heading" variant="title">
              {t(`imports.steps.${stepName}`)}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {message}
            </AppText>
          </Column>
        </Row>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.xs },
  progress: { minHeight: 48, justifyContent: 'center' },
});
