import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import {
  useCreateMemberMutation,
  useUpdateMemberMutation,
  type CreateMemberApiArg,
  type MemberDetail,
} from '@/common/api/staffApi.generated';
import { DAY_OPTIONS, isBirthdayValid, joinBirthday, listMonthOptions, splitBirthday } from '@/common/birthdays';
import { showToast } from '@/src/components/feedback/toast';
import { FieldError } from '@/src/components/form/Field';
import { FormSheet } from '@/src/components/form/FormSheet';
import { getChangedFields } from '@/src/components/form/getChangedFields';
import { SelectField } from '@/src/components/form/SelectField';
import { SwitchRow } from '@/src/components/form/SwitchRow';
import { TextField } from '@/src/components/form/TextField';
import { createPhoneSchema, createRequiredTextSchema } from '@/src/components/form/validation';
import { Row } from '@/src/components/layout/Row';
import { bindTextField, getFieldError, useForm } from '@/src/hooks/useForm';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';

interface MemberFormValues {
  name: string;
  phone: string;
  notificationsEnabled: boolean;
  month: string;
  day: string;
}

function toMemberFields({ month, day, ...values }: MemberFormValues): CreateMemberApiArg['body'] {
  return { ...values, birthday: joinBirthday(month, day) };
}

interface MemberFormSheetProps {
  /** The member to edit. Without it the sheet adds one. */
  member?: MemberDetail;
  onCreated?(member: MemberDetail): void;
  onClose(): void;
}

export function MemberFormSheet({ member, onCreated, onClose }: MemberFormSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { store } = useMembership();
  const { formatPhone } = useFormatters();
  const [createMember] = useCreateMemberMutation();
  const [updateMember] = useUpdateMemberMutation();
  // Changes are measured from the values at mount, not from a `member` that has been refetched since.
  const [initialValues] = useState<MemberFormValues>({
    name: member?.name ?? '',
    phone: member ? formatPhone(member.phone) : '',
    notificationsEnabled: member?.notificationsEnabled ?? false,
    ...splitBirthday(member?.birthday ?? null),
  });
  const form = useForm({
    initialValues,
    validationSchema: object({
      name: createRequiredTextSchema(),
      phone: createPhoneSchema(store.countryCode),
      // Formik passes an empty field to the schema as undefined.
      day: string().test('birthday', t('members.birthdayInvalid'), (day, { parent }) =>
        isBirthdayValid(parent.month ?? '', day ?? ''),
      ),
    }),
    errorFields: { PHONE_IN_USE: 'phone', PHONE_INVALID: 'phone' },
    onSubmit: async (values, idempotencyHeader) => {
      const fields = toMemberFields(values);
      if (member) {
        await updateMember({
          memberId: member.id,
          body: getChangedFields(toMemberFields(initialValues), fields),
        }).unwrap();
      } else {
        const createdMember = await createMember({ ...idempotencyHeader, body: fields }).unwrap();
        onCreated?.(createdMember);
      }
      showToast(t(member ? 'common.saved' : 'members.added'));
      onClose();
    },
  });
  const emptyOption = { value: '', label: t('members.notSet') };

  return (
    <FormSheet title={t(member ? 'members.edit' : 'members.add')} form={form} onClose={onClose}>
      {/* Autofill is off because it would offer the staff member's own details. */}
      <TextField
        label={t('members.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={80}
        {...bindTextField(form, 'name')}
      />
      <TextField
        label={t('members.phone')}
        hint={member && t('members.phoneChangeHint')}
        inputMode="tel"
        autoComplete="off"
        maxLength={40}
        {...bindTextField(form, 'phone')}
      />
      <Row gap="md" align="flex-start">
        <SelectField
          grow
          label={t('members.birthMonth')}
          options={[emptyOption, ...listMonthOptions(i18n.language)]}
          value={form.values.month}
          onChange={(month) => form.setFieldValue('month', month)}
        />
        <SelectField
          grow
          label={t('members.birthDay')}
          options={[emptyOption, ...DAY_OPTIONS]}
          value={form.values.day}
          onChange={(day) => form.setFieldValue('day', day)}
        />
      </Row>
      <FieldError message={getFieldError(form, 'day')} />
      <SwitchRow
        label={t('members.consent')}
        description={t('members.consentHint')}
        value={form.values.notificationsEnabled}
        onChange={(isEnabled) => form.setFieldValue('notificationsEnabled', isEnabled)}
      />
    </FormSheet>
  );
}
