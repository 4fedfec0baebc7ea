import type { ApiRequest } from '@/common/api/httpClient';
import {
  staffApi,
  type ColumnMapping,
  type ImportResult,
  type MemberImportPreview,
  type MenuImportPreview,
  type PreviewMemberImportApiArg,
} from '@/common/api/staffApi.generated';
import type { IdempotencyHeader } from '@/src/hooks/useSubmit';

/** Covers 10 MB over a slow mobile connection, plus the commit of 100,000 rows. */
const IMPORT_TIMEOUT_MS = 5 * 60_000;

export type ImportKind = 'members' | 'menu';
export type ImportPreview = MemberImportPreview | MenuImportPreview;

export interface ImportSettings extends Pick<PreviewMemberImportApiArg, 'sheetIndex' | 'dateOrder' | 'decimalMark'> {
  /** Without it the server matches columns by header. */
  mapping?: ColumnMapping;
}

export interface ImportUpload {
  kind: ImportKind;
  body: FormData;
  settings: ImportSettings;
  onProgress(fraction: number): void;
}

function buildRequest(
  url: string,
  { body, settings, onProgress }: ImportUpload,
  header?: IdempotencyHeader,
): ApiRequest {
  const { mapping, ...formats } = settings;
  return {
    url,
    method: 'POST',
    params: { ...mapping, ...formats },
    headers: { ...header, 'Content-Type': 'multipart/form-data' },
    body,
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  };
}

// The generated endpoints do not accept FormData.
export const { usePreviewImportMutation, useCommitImportMutation } = staffApi.injectEndpoints({
  endpoints: (build) => ({
    previewImport: build.mutation<ImportPreview, ImportUpload>({
      query: (upload) => buildRequest(`/imports/${upload.kind}/preview`, upload),
    }),
    commitImport: build.mutation<ImportResult, { upload: ImportUpload; header: IdempotencyHeader }>({
      query: ({ upload, header }) => buildRequest(`/imports/${upload.kind}`, upload, header),
      invalidatesTags: ['Members', 'Menu', 'Marketing', 'Ledger', 'Audit'],
    }),
  }),
});
