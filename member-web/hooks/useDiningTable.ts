import { skipToken } from '@reduxjs/toolkit/query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useGetDiningTableByTokenQuery } from '@/common/api/memberApi.generated';
import { isFinalRefusal } from '@/common/api/requestError';
import { isDiningTableCode } from '@/common/diningTables';
import { useAppSelector } from '../state/reduxStore';
import { storeSlug } from '../state/storage';
import { POLLING_OPTIONS } from './pollingOptions';

export interface ScannedDiningTable {
  token: string | undefined;
  /** Undefined until the server has confirmed the token. */
  name: string | undefined;
  isTokenRefused: boolean;
}

export function formatDiningTableName(label: string, t: TFunction): string {
  return isDiningTableCode(label) ? t('menu.diningTable', { label }) : label;
}

export function useDiningTable(): ScannedDiningTable {
  const { t } = useTranslation();
  const token = useAppSelector((state) => state.checkout.diningTableScan?.token);
  const { currentData, error } = useGetDiningTableByTokenQuery(
    token ? { storeSlug, diningTableToken: token } : skipToken,
    POLLING_OPTIONS,
  );
  const isTokenRefused = isFinalRefusal(error);
  const name = currentData && !isTokenRefused ? formatDiningTableName(currentData.label, t) : undefined;
  return { token, name, isTokenRefused };
}
