import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextFieldBinding } from '../../hooks/useForm';
import { Chips } from '../Chips';
import { TextField } from './TextField';

/** A typed reason. Selecting one of `suggestions` fills it in. */
export function ReasonField({ suggestions, ...binding }: TextFieldBinding & { suggestions?: string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {suggestions && (
        <Chips
          options={suggestions.map((label) => ({ label, value: label }))}
          value={binding.value}
          onChange={binding.onChangeText}
        />
      )}
      <TextField label={t('common.reason')} maxLength={200} {...binding} />
    </>
  );
}
