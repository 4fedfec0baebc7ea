import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { getDisplayedData } from '@/common/api/getDisplayedData';
import {
  useCreateManualReservationMutation,
  useGetManualReservationAvailabilityQuery,
  type MemberSummary,
  type Reservation,
} from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Avatar } from '@/src/components/Avatar';
import { Button } from '@/src/components/Button';
import { QueryState } from '@/src/components/feedback/QueryState';
import { showToast } from '@/src/components/feedback/toast';
import { Stepper } from '@/src/components/form/Stepper';
import { TextField } from '@/src/components/form/TextField';
import { createPhoneSchema, createRequiredTextSchema } from '@/src/components/form/validation';
import { IconButton } from '@/src/components/IconButton';
import { Row } from '@/src/components/layout/Row';
import { Sheet } from '@/src/components/layout/Sheet';
import { ListRow } from '@/src/components/ListRow';
import { MemberLookupSheet } from '@/src/components/members/MemberLookupSheet';
import { bindTextField, getFieldError, useForm } from '@/src/hooks/useForm';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { SlotFields } from './SlotFields';

interface ReservationSheetProps {
  initialDate: string;
  onCreated(reservation: Reservation): void;
  onClose(): void;
}

export function ReservationSheet({ initialDate, onCreated, onClose }: ReservationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = useMembership().store;
  const { formatPhone } = useFormatters();
  const [createReservation] = useCreateManualReservationMutation();
  const [member, setMember] = useState<MemberSummary>();
  const [isLookupOpen, setIsLookupOpen] = useState(false);
  const form = useForm({
    initialValues: { name: '', phone: '', partySize: 2, businessDate: initialDate, startsAt: '', note: '' },
    validationSchema: object({
      startsAt: string().required(t('reservations.timeRequired')),
      ...(!member && { name: createRequiredTextSchema(), phone: createPhoneSchema(countryCode, { isOptional: true }) }),
    }),
    errorFields: { PHONE_INVALID: 'phone', SEATS_UNAVAILABLE: 'startsAt', RESERVATION_TIME_UNAVAILABLE: 'startsAt' },
    onSubmit: async ({ name, phone, partySize, startsAt, note }, idempotencyHeader) => {
      const contact = member ? { memberId: member.id } : { name, phone: phone.trim() || undefined };
      const reservation = await createReservation({
        ...idempotencyHeader,
        body: { contact, partySize, startsAt, note },
      }).unwrap();
      showToast(t('reservations.added'));
      onCreated(reservation);
    },
  });
  const { partySize, businessDate, startsAt } = form.values;
  const availabilityQuery = useGetManualReservationAvailabilityQuery({ businessDate });
  const displayedAvailability = getDisplayedData(availabilityQuery);

  if (isLookupOpen) {
    return <MemberLookupSheet onSelect={setMember} onClose={() => setIsLookupOpen(false)} />;
  }
  const contactFields = member ? (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={formatPhone(member.phone)}
      trailing={<IconButton icon="close-circle" label={t('common.remove')} onPress={() => setMember(undefined)} />}
    />
  ) : (
    <>
      <Button
        variant="tinted"
        icon="account-search-outline"
        label={t('reservations.findMember')}
        onPress={() => setIsLookupOpen(true)}
      />
      <TextField
        label={t('reservations.name')}
        autoCapitalize="words"
        autoComplete="off"
        maxLength={80}
        {...bindTextField(form, 'name')}
      />
      <TextField
        label={t('reservations.phone')}
        inputMode="tel"
        autoComplete="off"
        maxLength={40}
        {...bindTextField(form, 'phone')}
      />
    </>
  );
  return (
    <Sheet
      title={t('reservations.new')}
      hasUnsavedChanges={form.dirty || member !== undefined}
      onClose={onClose}
      footer={
        displayedAvailability && (
          <Button grow={1} label={t('reservations.add')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        )
      }
    >
      <QueryState query={{ ...availabilityQuery, data: displayedAvailability }}>
        {(availability) => (
          <>
            <Row>
              <AppText grow variant="bodyStrong">
                {t('reservations.partySize')}
              </AppText>
              <Stepper
                name={t('reservations.partySize')}
                value={partySize}
                min={1}
                max={availability.maxPartySize}
                onChange={(value) => form.setFieldValue('partySize', value)}
              />
            </Row>
            <SlotFields
              availability={availability}
              partySize={partySize}
              businessDate={businessDate}
              startsAt={startsAt}
              errorMessage={getFieldError(form, 'startsAt')}
              onChange={(selection) => form.setValues({ ...form.values, ...selection })}
            />
            {contactFields}
            <TextField label={t('reservations.note')} maxLength={200} {...bindTextField(form, 'note')} />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
