import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportField } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Pill } from '@/src/components/Pill';
import type { ImportKind } from '../utils/importApi';
import { StepScreen, type StepProps } from './StepScreen';

const MAIN_FIELDS: Record<ImportKind, { required: ImportField[]; optional: ImportField[] }> = {
  members: { required: ['phone'], optional: ['name', 'points', 'balance', 'birthday'] },
  menu: { required: ['name', 'price'], optional: ['category', 'cost', 'description', 'allergens', 'optionValue1'] },
};

const HINTS = [
  { name: 'source', icon: 'cash-register', tone: 'delivery' },
  { name: 'repeat', icon: 'shield-check-outline', tone: 'success' },
] as const;

export function FileStep({ kind, wizard }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { required, optional } = MAIN_FIELDS[kind];
  return (
    <StepScreen
      kind={kind}
      wizard={wizard}
      stepName="file"
      icon="file-table-outline"
      message={t('imports.fileFormats')}
      action={{ label: t('imports.chooseFile'), icon: 'folder-open-outline', onPress: wizard.pickFile }}
    >
      <Card title={t('imports.fieldsTitle')}>
        <Row wrap>
          {required.map((field) => (
            <Pill
              key={field}
              tone="primary"
              label={t('imports.requiredField', { field: t(`imports.fields.${field}`) })}
            />
          ))}
          {optional.map((field) => (
            <Pill key={field} label={t(`imports.fields.${field}`)} />
          ))}
        </Row>
        <AppText variant="detail" color="textSecondary">
          {t('imports.fieldsMessage')}
        </AppText>
      </Card>
      {HINTS.map(({ name, icon, tone }) => (
        <Card key={name}>
          <Row gap="md" align="flex-start">
            <IconTile icon={icon} tone={tone} />
            <Column grow>
              <AppText variant="bodyStrong">{t(`imports.hintTitles.${name}`)}</AppText>
              <AppText variant="detail" color="textSecondary">
                {t(`imports.${kind}.hints.${name}`)}
              </AppText>
            </Column>
          </Row>
        </Card>
      ))}
    </StepScreen>
  );
}
