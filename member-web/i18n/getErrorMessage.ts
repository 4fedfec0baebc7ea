import { isRequestError } from '@/common/api/requestError';
import { i18n } from './index';

/** The user's wording for a failure. A message can interpolate the error's `details`. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t('common.unknownError');
  if (!isRequestError(error)) {
    return defaultValue;
  }
  return i18n.t(`errors.${error.code}`, { defaultValue, replace: 'details' in error ? error.details : {} });
}
