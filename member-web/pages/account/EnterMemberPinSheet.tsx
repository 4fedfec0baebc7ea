import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVerifyDeviceByPinMutation } from '@/common/api/memberApi.generated';
import { FormSheet } from '../../components/FormSheet';
import { MEMBER_PIN_LENGTH, MemberPinField } from '../../components/MemberPinField';
import { getErrorMessage } from '../../i18n/getErrorMessage';

export function EnterMemberPinSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [verifyDevice, { isLoading }] = useVerifyDeviceByPinMutation();
  const [memberPin, setMemberPin] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  async function handleSubmit(): Promise<void> {
    if (memberPin.length < MEMBER_PIN_LENGTH) {
      setErrorMessage(t('account.memberPin.incomplete'));
      return;
    }
    const { error } = await verifyDevice({ body: { memberPin } });
    if (error) {
      setErrorMessage(getErrorMessage(error));
    } else {
      onClose();
    }
  }

  return (
    <FormSheet
      title={t('account.unverified.enterPin')}
      submitLabel={t('account.memberPin.submit')}
      isSubmitting={isLoading}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <MemberPinField
        label={t('account.memberPin.label')}
        autoComplete="current-password"
        value={memberPin}
        errorMessage={errorMessage}
        onChangeText={(digits) => {
          setMemberPin(digits);
          setErrorMessage(undefined);
        }}
      />
    </FormSheet>
  );
}
