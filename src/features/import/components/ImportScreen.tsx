import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useImportWizard } from '../hooks/useImportWizard';
import type { ImportKind } from '../utils/importApi';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ResultScreen } from './ResultScreen';

export function ImportScreen({ kind }: { kind: ImportKind }): ReactNode {
  const wizard = useImportWizard(kind);
  const { draft, result, isPreviewing, isCommitting } = wizard;
  // Android's back button and the iOS back gesture return to the previous step.
  usePreventRemove(draft !== undefined && !result && !isPreviewing && !isCommitting, wizard.showPreviousStep);

  if (!draft) {
    return <FileStep kind={kind} wizard={wizard} />;
  }
  if (result) {
    return <ResultScreen kind={kind} result={result} skippedRowCount={draft.preview.skippedRowCount} />;
  }
  return draft.stepName === 'columns' ? (
    <ColumnsStep kind={kind} wizard={wizard} draft={draft} />
  ) : (
    <PreviewStep kind={kind} wizard={wizard} draft={draft} />
  );
}
