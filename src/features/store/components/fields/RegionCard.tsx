import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Field } from '@/src/components/form/Field';
import { SelectField } from '@/src/components/form/SelectField';
import { Icon } from '@/src/components/Icon';
import type { Form } from '@/src/hooks/useForm';
import type { Region } from '../../utils/detailsForm';
import {
  getDefaultCurrency,
  getDefaultTimeZone,
  listCountryOptions,
  listCurrencyOptions,
  listTimeZoneOptions,
} from '../../utils/regionOptions';

interface RegionCardProps<Values extends Region> {
  form: Form<Values>;
  isCurrencyLocked?: boolean;
}

export function RegionCard<Values extends Region>({ form, isCurrencyLocked }: RegionCardProps<Values>): ReactNode {
  const { t, i18n } = useTranslation();
  const { values, setValues, setFieldValue } = form;
  const { countryCode, timeZone, currencyCode } = values;
  const currencyOptions = listCurrencyOptions(i18n.language, currencyCode);

  function changeCountry(newCountryCode: string): void {
    void setValues((currentValues) => ({
      ...currentValues,
      countryCode: newCountryCode,
      timeZone: getDefaultTimeZone(newCountryCode, timeZone),
      currencyCode: isCurrencyLocked ? currencyCode : getDefaultCurrency(newCountryCode),
    }));
  }

  return (
    <Card title={t('store.details.region')}>
      <SelectField
        label={t('store.details.country')}
        options={listCountryOptions(i18n.language)}
        value={countryCode}
        onChange={changeCountry}
      />
      <SelectField
        label={t('store.details.timeZone')}
        options={listTimeZoneOptions(countryCode, timeZone)}
        value={timeZone}
        onChange={(value) => setFieldValue('timeZone', value)}
      />
      {isCurrencyLocked ? (
        <Field label={t('store.details.currency')} hint={t('store.details.currencyLocked')}>
          <AppText grow color="textSecondary">
            {currencyOptions.find(({ value }) => value === currencyCode)?.label}
          </AppText>
          <Icon name="lock-outline" color="textMuted" />
        </Field>
      ) : (
        <SelectField
          label={t('store.details.currency')}
          hint={t('store.details.currencyHint')}
          options={currencyOptions}
          value={currencyCode}
          onChange={(value) => setFieldValue('currencyCode', value)}
        />
      )}
    </Card>
  );
}
