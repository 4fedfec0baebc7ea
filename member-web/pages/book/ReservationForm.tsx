import { mdiAccountMultipleOutline, mdiCalendarRemoveOutline, mdiClose } from '@mdi/js';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCreateReservationMutation,
  useGetReservationAvailabilityQuery,
  type MemberReservation,
  type ReservationAvailability,
} from '@/common/api/memberApi.generated';
import { ErrorBanner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { CallStoreLink } from '../../components/CallStoreLink';
import { Card, ListCard, ListRow } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/Icon';
import { Page, PageContent, PageHeader } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { RegistrationSheet } from '../../components/RegistrationSheet';
import { Stepper } from '../../components/Stepper';
import { TextField } from '../../components/TextField';
import { POLLING_OPTIONS } from '../../hooks/pollingOptions';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { useStorefront } from '../../hooks/useStorefront';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppDispatch, useAppSelector } from '../../state/reduxStore';
import { updateReservationDraft } from '../../state/reservationDraftSlice';
import { DatePicker } from './DatePicker';
import { TimePicker } from './TimePicker';

interface ReservationFormProps {
  onCreated(reservation: MemberReservation): void;
  onClose?(): void;
}

export function ReservationForm({ onCreated, onClose }: ReservationFormProps): ReactNode {
  const { t } = useTranslation();
  const storefront = useStorefront();
  const { formatDateTime } = useFormatters();
  const isSignedIn = useIsSignedIn();
  const dispatch = useAppDispatch();
  const { partySize, note } = useAppSelector((state) => state.reservationDraft);
  const [businessDate, setBusinessDate] = useState<string>();
  const [startsAt, setStartsAt] = useState<string>();
  const [isValidationShown, setIsValidationShown] = useState(false);
  const [isRegistering, setIsRegistering] = useState(false);
  const [createReservation, { originalArgs }] = useCreateReservationMutation();
  const timePickerRef = useRef<HTMLFieldSetElement>(null);
  const availabilityQuery = useGetReservationAvailabilityQuery(
    { storeSlug: storefront.slug, businessDate },
    POLLING_OPTIONS,
  );
  const isBookable = availabilityQuery.data?.dates.some((date) => date.hasSlots);
  // Undefined when the date changes, partySize exceeds the slot's maxPartySize, or the slot is no longer listed.
  const selectedSlot = availabilityQuery.currentData?.slots.find(
    (slot) => slot.startsAt === startsAt && slot.maxPartySize >= partySize,
  );

  const creation = useSubmit(async (idempotencyHeader, slotStartsAt: string) => {
    const body = { startsAt: slotStartsAt, partySize, note };
    onCreated(await createReservation({ ...idempotencyHeader, body }).unwrap());
  });

  function handleSubmit(): void {
    if (!selectedSlot) {
      setIsValidationShown(true);
      timePickerRef.current?.scrollIntoView({ block: 'start' });
    } else if (isSignedIn) {
      void creation.submit(selectedSlot.startsAt);
    } else {
      setIsRegistering(true);
    }
  }

  function handleRegistered(): void {
    setIsRegistering(false);
    if (startsAt !== undefined) {
      void creation.submit(startsAt);
    }
  }

  function renderFields(availability: ReservationAvailability): ReactNode {
    if (!isBookable) {
      return (
        <EmptyState
          icon={mdiCalendarRemoveOutline}
          title={t('reservations.noDatesTitle')}
          message={t('reservations.noDatesMessage')}
        />
      );
    }
    return (
      <>
        <ListCard>
          <ListRow
            leading={<IconTile path={mdiAccountMultipleOutline} />}
            title={t('reservations.partySize')}
            trailing={
              <Stepper
                name={t('reservations.partySize')}
                value={partySize}
                min={1}
                max={availability.maxPartySize}
                onChange={(value) => dispatch(updateReservationDraft({ partySize: value }))}
              />
            }
          />
          {partySize >= availability.maxPartySize && (
            <ListRow title={t('reservations.largePartyHint')} trailing={<CallStoreLink />} />
          )}
        </ListCard>
        <Card>
          <DatePicker
            dates={availability.dates}
            value={businessDate ?? availability.businessDate}
            onChange={setBusinessDate}
          />
        </Card>
        <Card>
          <TimePicker
            ref={timePickerRef}
            slots={availability.slots}
            partySize={partySize}
            value={selectedSlot?.startsAt}
            disabled={!availabilityQuery.currentData}
            errorMessage={isValidationShown && !selectedSlot ? t('reservations.timeRequired') : undefined}
            onChange={setStartsAt}
          />
        </Card>
        <Card>
          <TextField
            label={t('reservations.note')}
            placeholder={t('reservations.notePlaceholder')}
            maxLength={200}
            value={note}
            onChangeText={(text) => dispatch(updateReservationDraft({ note: text }))}
          />
        </Card>
      </>
    );
  }

  return (
    <Page
      header={
        <PageHeader
          title={t('reservations.bookTitle')}
          actions={
            onClose && <IconButton variant="header" icon={mdiClose} label={t('common.close')} onClick={onClose} />
          }
        />
      }
      footer={
        isBookable && (
          <>
            {originalArgs?.body.startsAt === startsAt && <ErrorBanner error={creation.error} />}
            <Button
              label={t('reservations.submit')}
              trailingText={selectedSlot && formatDateTime(selectedSlot.startsAt)}
              isLoading={creation.isSubmitting}
              onClick={handleSubmit}
            />
          </>
        )
      }
    >
      <PageContent>
        <QueryState query={availabilityQuery}>{renderFields}</QueryState>
      </PageContent>
      {isRegistering && <RegistrationSheet onRegistered={handleRegistered} onClose={() => setIsRegistering(false)} />}
    </Page>
  );
}
