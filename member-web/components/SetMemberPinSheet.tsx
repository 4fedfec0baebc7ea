import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetMemberPinMutation } from '@/common/api/memberApi.generated';
import { useSubmit } from '../hooks/useSubmit';
import { FormSheet } from './FormSheet';
import { MEMBER_PIN_LENGTH, MemberPinField } from './MemberPinField';

interface SetMemberPinSheetProps {
  /** Followed by `onClose`. */
  onSaved?(): void;
  onClose(): void;
}

export function SetMemberPinSheet({ onSaved, onClose }: SetMemberPinSheetProps): ReactNode {
  const { t } = useTranslation();
  const [saveMemberPin] = useSetMemberPinMutation();
  const [memberPin, setMemberPin] = useState('');
  const [repeatedMemberPin, setRepeatedMemberPin] = useState('');
  const [isValidationShown, setIsValidationShown] = useState(false);
  const submission = useSubmit(async () => {
    await saveMemberPin({ body: { memberPin } }).unwrap();
    onSaved?.();
    onClose();
  });
  const isComplete = memberPin.length === MEMBER_PIN_LENGTH;
  const isRepeated = repeatedMemberPin === memberPin;

  function handleSubmit(): void {
    setIsValidationShown(true);
    if (isComplete && isRepeated) {
      void submission.submit();
    }
  }

  return (
    <FormSheet
      title={t('account.memberPin.set')}
      message={t('account.memberPin.setMessage')}
      submitLabel={t('common.save')}
      isSubmitting={submission.isSubmitting}
      error={submission.error}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <MemberPinField
        label={t('account.memberPin.label')}
        autoComplete="new-password"
        value={memberPin}
        errorMessage={isValidationShown && !isComplete ? t('account.memberPin.incomplete') : undefined}
        onChangeText={setMemberPin}
      />
      <MemberPinField
        label={t('account.memberPin.repeatLabel')}
        autoComplete="new-password"
        value={repeatedMemberPin}
        errorMessage={isValidationShown && isComplete && !isRepeated ? t('account.memberPin.mismatch') : undefined}
        onChangeText={setRepeatedMemberPin}
      />
    </FormSheet>
  );
}
