import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/common/api/requestError';
import { useLookUpMemberMutation, type MemberSummary } from '@/common/api/staffApi.generated';
import { useSubmit } from '@/src/hooks/useSubmit';
import { getErrorMessage } from '@/src/i18n/getErrorMessage';
import { Button } from '../Button';
import { Chips } from '../Chips';
import { TextField } from '../form/TextField';
import { Sheet } from '../layout/Sheet';
import { MemberCodeField } from './MemberCodeField';

type LookupMethod = 'phone' | 'memberCode';

interface MemberLookupSheetProps {
  initialMethod?: LookupMethod;
  /** Followed by `onClose`. */
  onSelect(member: MemberSummary): void;
  onClose(): void;
}

/** Finds one member by complete phone or member code, which needs orders.manage or members.view. */
export function MemberLookupSheet({ initialMethod = 'phone', onSelect, onClose }: MemberLookupSheetProps): ReactNode {
  const { t } = useTranslation();
  const [lookUpMember] = useLookUpMemberMutation();
  const [method, setMethod] = useState(initialMethod);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const lookup = useSubmit(
    async (_idempotencyHeader, value: string) => {
      onSelect(await lookUpMember({ body: method === 'phone' ? { phone: value } : { memberCode: value } }).unwrap());
      onClose();
    },
    (error) =>
      setErrorMessage(hasErrorCode(error, 'NOT_FOUND') ? t('members.lookup.notFound') : getErrorMessage(error)),
  );

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function submitText(): void {
    if (text.trim() === '') {
      setErrorMessage(t('common.validation.required'));
    } else {
      void lookup.submit(text);
    }
  }

  const fieldProps = { value: text, errorMessage, onChangeText: changeText, onSubmitEditing: submitText };
  return (
    <Sheet
      title={t('members.lookup.title')}
      onClose={onClose}
      footer={
        <Button grow={1} label={t('members.lookup.submit')} isLoading={lookup.isSubmitting} onPress={submitText} />
      }
    >
      <Chips<LookupMethod>
        options={[
          { value: 'phone', label: t('members.lookup.byPhone') },
          { value: 'memberCode', label: t('members.lookup.byCode') },
        ]}
        value={method}
        onChange={(newMethod) => {
          setMethod(newMethod);
          changeText('');
        }}
      />
      {method === 'phone' ? (
        <TextField label={t('members.phone')} inputMode="tel" autoComplete="off" maxLength={40} {...fieldProps} />
      ) : (
        <MemberCodeField startsScanning onScan={lookup.submit} {...fieldProps} />
      )}
    </Sheet>
  );
}
