import { useTranslation } from 'react-i18next';
import { staffApi, type DateRange, type ExportLedgerApiArg } from '@/common/api/staffApi.generated';
import { useAdapters } from '../adapters/adapters';
import { useMembership } from './useMembership';
import { useSubmit } from './useSubmit';

const EXPORT_TIMEOUT_MS = 5 * 60_000;

type ExportKind = 'members' | 'menu' | 'orders' | 'ledger' | 'report';

// The generated endpoints expect JSON, and would cache and refetch each file.
const { useDownloadCsvMutation } = staffApi.injectEndpoints({
  endpoints: (build) => ({
    downloadCsv: build.mutation<string, { kind: ExportKind; query?: ExportLedgerApiArg }>({
      query: ({ kind, query }) => ({
        url: `/exports/${kind}`,
        params: query,
        timeout: EXPORT_TIMEOUT_MS,
        responseType: 'text',
        // A refusal is JSON.
        transformResponse: (body: unknown, headers) =>
          String(headers['content-type']).includes('json') ? JSON.parse(String(body)) : body,
      }),
    }),
  }),
});

interface Exporter {
  exportFile(kind: ExportKind, range?: DateRange, filter?: ExportLedgerApiArg): Promise<boolean>;
  isExporting: boolean;
}

/** Fetches a CSV export and hands it to the share sheet, or downloads it in a browser. */
export function useExport(): Exporter {
  const { t } = useTranslation();
  const { store } = useMembership();
  const { saveFile } = useAdapters();
  const [downloadCsv] = useDownloadCsvMutation();
  const { submit, isSubmitting } = useSubmit(
    async (_header, kind: ExportKind, range?: DateRange, filter?: ExportLedgerApiArg) => {
      const request = downloadCsv({
        kind,
        query: range && { ...filter, periodType: 'custom', startDate: range.startDate, endDate: range.endDate },
      });
      // Resetting removes the text from the Redux store.
      const text = await request.unwrap().finally(request.reset);
      const dates = range ? `${range.startDate}_${range.endDate}` : store.businessDate;
      await saveFile({
        name: `${t(`exports.fileNames.${kind}`)}-${dates}.csv`,
        mimeType: 'text/csv',
        // Excel needs the byte order mark, which some platforms drop when they decode a response.
        content: text.replace(/^\ufeff?/, '\ufeff'),
        encoding: 'utf8',
      });
    },
  );
  return { exportFile: submit, isExporting: isSubmitting };
}
