import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportField } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { SelectField } from '@/src/components/form/SelectField';
import { Column } from '@/src/components/layout/Column';
import type { ImportDraft } from '../hooks/useImportWizard';
import { StepScreen, type StepProps } from './StepScreen';

const NO_COLUMN = 'none';
/** The server lists fields by importance. Later ones start hidden unless they were matched. */
const MAIN_FIELD_COUNT = 7;

export function ColumnsStep({ kind, wizard, draft }: StepProps & { draft: ImportDraft }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { mapping } = wizard;
  const { layout } = draft.preview;
  const visibleFields = layout.fields.filter(
    ({ field }, index) => isExpanded || index < MAIN_FIELD_COUNT || field in layout.mapping,
  );
  const missingFields = layout.fields
    .filter(({ field, isRequired }) => isRequired && mapping[field] === undefined)
    .map(({ field }) => field);
  const columnLabels = layout.columns.map(
    ({ header, sampleValues }, index) =>
      header || [t('imports.columnNumber', { number: index + 1 }), ...sampleValues.slice(0, 1)].join(' · '),
  );
  const columnOptions = [
    { value: NO_COLUMN, label: t('imports.noColumn') },
    ...columnLabels.map((label, index) => ({ value: String(index), label })),
  ];
  const unmappedLabels = columnLabels.filter(
    (_label, index) => layout.columns[index]?.sampleValues.length && !Object.values(mapping).includes(index),
  );

  /** A column belongs to one field, so choosing it clears its previous field. */
  function selectColumn(field: ImportField, value: string): void {
    const columnIndex = value === NO_COLUMN ? undefined : Number(value);
    const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
    wizard.setMapping({ ...Object.fromEntries(otherEntries), [field]: columnIndex });
  }

  return (
    <StepScreen
      kind={kind}
      wizard={wizard}
      stepName="columns"
      icon="table-column"
      message={`${draft.file.name} · ${t('imports.rowCount', { count: layout.rowCount })}`}
      action={{
        label: t('common.continue'),
        disabled: missingFields.length > 0,
        onPress: () => wizard.confirmMapping(draft),
      }}
    >
      {layout.sheetNames.length > 1 && (
        <Card>
          <SelectField
            label={t('imports.sheet')}
            hint={t('imports.sheetHint')}
            options={layout.sheetNames.map((label, index) => ({ value: String(index), label }))}
            value={String(layout.sheetIndex)}
            onChange={(value) => wizard.loadPreview({ ...draft, settings: { sheetIndex: Number(value) } })}
          />
        </Card>
      )}
      {unmappedLabels.length > 0 && (
        <Card title={t('imports.unmappedColumns')} stripeTone="neutral">
          <AppText variant="detail" color="textSecondary" numberOfLines={3}>
            {unmappedLabels.join(', ')}
          </AppText>
        </Card>
      )}
      <Card>
        <Column gap="lg">
          {visibleFields.map(({ field }) => (
            <SelectField
              key={field}
              label={t(`imports.fields.${field}`)}
              hint={layout.columns[mapping[field] ?? -1]?.sampleValues.join(' · ') || undefined}
              errorMessage={missingFields.includes(field) ? t('imports.columnRequired') : undefined}
              options={columnOptions}
              value={String(mapping[field] ?? NO_COLUMN)}
              onChange={(value) => selectColumn(field, value)}
            />
          ))}
          {visibleFields.length < layout.fields.length && (
            <Button variant="text" label={t('imports.moreFields')} onPress={() => setIsExpanded(true)} />
          )}
        </Column>
      </Card>
    </StepScreen>
  );
}
