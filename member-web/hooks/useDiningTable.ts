import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useGetDiningTableByTokenQuery } from '@/common/api/memberApi.generated';
import { isFinalRefusal } from '@/common/api/requestError';
import { formatDiningTableName } from '../i18n/formatDiningTableName';
import { useAppSelector } from '../state/reduxStore';
import { storeSlug } from '../state/storage';
import { POLLING_OPTIONS } from './pollingOptions';

export interface ScannedDiningTable {
  token: string | undefined;
  /** Undefined until the server has confirmed the token. */
  name: string | undefined;
  isTokenRefused: boolean;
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
