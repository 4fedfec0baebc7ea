import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useVerifyMemberDeviceMutation } from '@/common/api/staffApi.generated';
import { CallButton } from '@/src/components/CallButton';
import { Banner } from '@/src/components/feedback/Banner';
import { showToast } from '@/src/components/feedback/toast';
import { FormSheet } from '@/src/components/form/FormSheet';
import { createRequiredTextSchema } from '@/src/components/form/validation';
import { ListRow } from '@/src/components/ListRow';
import { MemberCodeField } from '@/src/components/members/MemberCodeField';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { MemberActionSheetProps } from './memberActionSheetProps';

export function VerifyDeviceSheet({ member, onClose }: MemberActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const [verifyMemberDevice] = useVerifyMemberDeviceMutation();
  const form = useForm({
    initialValues: { memberCode: '' },
    validationSchema: object({ memberCode: createRequiredTextSchema() }),
    errorFields: { MEMBER_CODE_INVALID: 'memberCode' },
    onSubmit: async (body, idempotencyHeader) => {
      await verifyMemberDevice({ ...idempotencyHeader, memberId: member.id, body }).unwrap();
      showToast(t('members.verify.done'));
      onClose();
    },
  });

  return (
    <FormSheet title={t('members.verify.title')} submitLabel={t('members.verify.submit')} form={form} onClose={onClose}>
      <ListRow
        title={t('members.verify.callStep', { phone: formatPhone(member.phone) })}
        subtitle={t('members.verify.callStepMessage')}
        trailing={<CallButton name={member.name} phone={member.phone} />}
      />
      <MemberCodeField {...bindTextField(form, 'memberCode')} onSubmitEditing={form.submitForm} />
      <Banner icon="cellphone-lock" tone="primary" message={t('members.verify.consequence')} />
    </FormSheet>
  );
}
