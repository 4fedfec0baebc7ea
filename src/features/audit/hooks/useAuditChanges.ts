import { useTranslation } from 'react-i18next';
import type { AuditEntry, AuditValues } from '@/common/api/staffApi.generated';
import { formatBirthday } from '@/common/birthdays';
import { formatClockTime, formatOrderNumber } from '@/common/formatters';
import { useFormatters } from '@/src/hooks/useFormatters';
import { audit as englishAudit } from '@/src/i18n/locales/en/audit';
import { isPermission, PERMISSION_KEYS } from '@/src/i18n/permissionKeys';
import { getCountryName, getTimeZoneLabel } from '@/src/i18n/regionNames';
import { listOpeningHoursChanges, type AuditChange } from '../utils/listOpeningHoursChanges';

type AuditField = keyof typeof englishAudit.fields;

const AMOUNT_FIELDS: AuditField[] = [
  'amount',
  'balance',
  'bonus',
  'countedCash',
  'deliveryFee',
  'expectedCash',
  'minOrderSubtotal',
  'openingCash',
];

/** Fields without a label, such as ids, are not shown. */
function isAuditField(field: string): field is AuditField {
  return field in englishAudit.fields;
}

/** The fields that an entry changed, in the user's words. */
export function useAuditChanges({ oldValues, newValues }: AuditEntry): AuditChange[] {
  const { t, i18n } = useTranslation();
  const { formatMoney, formatNumber, formatDate, formatPhone } = useFormatters();

  function formatText(field: AuditField, text: string): string {
    switch (field) {
      case 'paymentMethod':
        return t(`common.paymentMethods.${text}`, text);
      case 'modes':
        return t(`common.modes.${text}`, text);
      case 'category':
        return t(`accounts.categories.${text}`, text);
      case 'permissions':
        return isPermission(text) ? t(`staff.permissions.${PERMISSION_KEYS[text]}.name`) : text;
      case 'businessDate':
      case 'closedDates':
        return formatDate(text);
      case 'birthday':
        return formatBirthday(text, i18n.language);
      case 'businessDayStartTime':
        return formatClockTime(text, i18n.language);
      case 'countryCode':
        return getCountryName(text, i18n.language);
      case 'timeZone':
        return getTimeZoneLabel(text);
      case 'phone':
        return formatPhone(text);
      default:
        return text;
    }
  }

  function formatValue(field: AuditField, value: AuditValues[string] | undefined): string {
    if (typeof value === 'boolean') {
      return t(value ? 'audit.yes' : 'audit.no');
    }
    if (typeof value === 'number') {
      const formatCount = field === 'orderNumber' ? formatOrderNumber : formatNumber;
      return AMOUNT_FIELDS.includes(field) ? formatMoney(value) : formatCount(value);
    }
    return [value || []]
      .flat()
      .map((text) => formatText(field, text))
      .join(', ');
  }

  const fields = Object.keys(englishAudit.fields).filter(isAuditField);
  return fields.flatMap((field) => {
    if (field === 'openingHours') {
      return listOpeningHoursChanges(t, i18n.language, oldValues, newValues);
    }
    const oldText = formatValue(field, oldValues?.[field]);
    const newText = formatValue(field, newValues?.[field]);
    if (oldText === newText) {
      return [];
    }
    return {
      label: t(`audit.fields.${field}`),
      oldText: oldValues && (oldText || t('audit.none')),
      newText: newValues && (newText || t('audit.none')),
    };
  });
}
