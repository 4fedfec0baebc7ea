import { isRequestError } from '@/common/api/requestError';
import { i18n } from './index';
import { en } from './locales/en';

function hasMessage(code: string): code is keyof typeof en.errors {
  return code in en.errors;
}

/** The user's wording for a failure. A message can interpolate the error's `details`. */
export function getErrorMessage(error: unknown): string {
  if (!isRequestError(error)) {
    return i18n.t('common.unknownError');
  }
  const code: string = error.code;
  return hasMessage(code)
    ? i18n.t(`errors.${code}`, { replace: 'details' in error ? error.details : {} })
    : i18n.t('common.unknownError');
}
