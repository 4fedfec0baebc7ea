import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/Button';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { ImportDraft } from '../hooks/useImportWizard';
import { FormatQuestions } from './FormatQuestions';
import { IssueCard } from './IssueCard';
import { SampleList } from './SampleList';
import { StepScreen, type StepProps } from './StepScreen';
import { TotalsCard } from './TotalsCard';

export function PreviewStep({ kind, wizard, draft }: StepProps & { draft: ImportDraft }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { preview, settings } = draft;
  const changeCount = preview.addedCount + preview.updatedCount;
  const action =
    changeCount > 0
      ? { label: t(`imports.${kind}.confirm`, { count: changeCount }), onPress: () => wizard.commitDraft(draft) }
      : { label: t('imports.chooseOtherFile'), onPress: wizard.pickFile };
  return (
    <StepScreen
      kind={kind}
      wizard={wizard}
      stepName="preview"
      icon="text-box-search-outline"
      message={t(changeCount > 0 ? 'imports.previewMessage' : 'imports.noChanges')}
      action={action}
    >
      <FormatQuestions
        issueGroups={preview.issueGroups}
        settings={settings}
        onChange={(changes) => wizard.loadPreview({ ...draft, settings: { ...settings, ...changes } })}
      />
      <TotalsCard kind={kind} totals={preview} skippedRowCount={preview.skippedRowCount}>
        {'addedCategoryCount' in preview && (
          <ValueRow label={t('imports.totals.addedCategoryCount')} value={formatNumber(preview.addedCategoryCount)} />
        )}
      </TotalsCard>
      {preview.addedCount > 0 && <SampleList preview={preview} />}
      {preview.issueGroups.length > 0 && <SectionTitle title={t('imports.issuesTitle')} />}
      {preview.issueGroups.map((group) => (
        <IssueCard key={`${group.reason}.${group.field}`} group={group} />
      ))}
      {changeCount > 0 && preview.issueGroups.length > 0 && (
        <Button
          variant="text"
          label={t('imports.chooseOtherFile')}
          disabled={wizard.isPreviewing || wizard.isCommitting}
          onPress={wizard.pickFile}
        />
      )}
    </StepScreen>
  );
}
