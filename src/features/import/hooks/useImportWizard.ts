import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/common/api/requestError';
import type { ColumnMapping, ImportResult } from '@/common/api/staffApi.generated';
import { useAdapters, type PickedFile } from '@/src/adapters/adapters';
import { playHaptic } from '@/src/components/feedback/toast';
import { useSubmit } from '@/src/hooks/useSubmit';
import { getErrorMessage } from '@/src/i18n/getErrorMessage';
import {
  useCommitImportMutation,
  usePreviewImportMutation,
  type ImportKind,
  type ImportPreview,
  type ImportSettings,
  type ImportUpload,
} from '../utils/importApi';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** `preview` is the server's response to `file` with `settings`. */
export interface ImportDraft {
  stepName: 'columns' | 'preview';
  file: PickedFile;
  settings: ImportSettings;
  preview: ImportPreview;
}

export interface ImportWizard {
  /** Undefined until a file has been read. */
  draft: ImportDraft | undefined;
  /** The mapping being edited, which `draft` may not reflect yet. */
  mapping: ColumnMapping;
  result: ImportResult | undefined;
  errorMessage: string | undefined;
  uploadFraction: number;
  isPreviewing: boolean;
  isCommitting: boolean;
  setMapping(mapping: ColumnMapping): void;
  pickFile(): void;
  loadPreview(request: Omit<ImportDraft, 'preview'>): void;
  confirmMapping(draft: ImportDraft): void;
  commitDraft(draft: ImportDraft): void;
  showPreviousStep(): void;
}

export function useImportWizard(kind: ImportKind): ImportWizard {
  const { t } = useTranslation();
  const { createUploadBody } = useAdapters();
  const [previewImport] = usePreviewImportMutation();
  const [commitImport, { data: result }] = useCommitImportMutation();
  const [draft, setDraft] = useState<ImportDraft>();
  const [mapping, setMapping] = useState<ColumnMapping>({});
  const [errorMessage, setErrorMessage] = useState<string>();
  const [uploadFraction, setUploadFraction] = useState(0);

  function showError(error: unknown): void {
    playHaptic('error');
    setErrorMessage(hasErrorCode(error, 'PAYLOAD_TOO_LARGE') ? t('imports.fileTooLarge') : getErrorMessage(error));
  }

  async function prepareUpload({ file, settings }: Omit<ImportDraft, 'preview'>): Promise<ImportUpload> {
    setErrorMessage(undefined);
    setUploadFraction(0);
    return { kind, settings, body: await createUploadBody(file), onProgress: setUploadFraction };
  }

  const previewSubmission = useSubmit(async (_header, request: Omit<ImportDraft, 'preview'>) => {
    const preview = await previewImport(await prepareUpload(request)).unwrap();
    setDraft({ ...request, preview });
    setMapping(preview.layout.mapping);
  }, showError);

  const commitSubmission = useSubmit(async (header, confirmedDraft: ImportDraft) => {
    await commitImport({ header, upload: await prepareUpload(confirmedDraft) }).unwrap();
    playHaptic('success');
  }, showError);

  async function pickFile(): Promise<void> {
    // Providers give CSV files many media types, so a type filter would hide valid files.
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets?.[0]) {
      return;
    }
    const { uri, name, size = 0, mimeType } = assets[0];
    if (size > MAX_FILE_BYTES) {
      setErrorMessage(t('imports.fileTooLarge'));
      return;
    }
    await previewSubmission.submit({
      stepName: 'columns',
      file: { uri, name, mimeType: mimeType || 'application/octet-stream' },
      settings: {},
    });
  }

  function confirmMapping({ file, settings, preview }: ImportDraft): void {
    if (mapping === preview.layout.mapping) {
      setErrorMessage(undefined);
      setDraft({ stepName: 'preview', file, settings, preview });
    } else {
      void previewSubmission.submit({ stepName: 'preview', file, settings: { ...settings, mapping } });
    }
  }

  function showPreviousStep(): void {
    setErrorMessage(undefined);
    setDraft(draft?.stepName === 'preview' ? { ...draft, stepName: 'columns' } : undefined);
  }

  return {
    draft,
    mapping,
    result,
    errorMessage,
    uploadFraction,
    isPreviewing: previewSubmission.isSubmitting,
    isCommitting: commitSubmission.isSubmitting,
    setMapping,
    pickFile: () => void pickFile().catch(showError),
    loadPreview: previewSubmission.submit,
    confirmMapping,
    commitDraft: commitSubmission.submit,
    showPreviousStep,
  };
}
