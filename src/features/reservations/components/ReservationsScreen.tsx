import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListPendingReservationsQuery, useListReservationDaysQuery } from '@/common/api/staffApi.generated';
import { ChipBar } from '@/src/components/Chips';
import { Banner } from '@/src/components/feedback/Banner';
import { IconButton } from '@/src/components/IconButton';
import { Screen } from '@/src/components/layout/Screen';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { usePolling } from '@/src/hooks/usePolling';
import { useDayLabel } from '../hooks/useDayLabel';
import { DateSheet } from './DateSheet';
import { DayReservationList, PendingReservationList } from './ReservationLists';
import { ReservationSheet } from './ReservationSheet';

const PENDING_FILTER = 'pending';
const ALWAYS_LISTED_DAY_COUNT = 7;

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} (${count})` : label;
}

export function ReservationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const { formatDate } = useFormatters();
  const getDayLabel = useDayLabel();
  const polling = usePolling();
  const pendingQuery = useListPendingReservationsQuery(undefined, polling);
  const daysQuery = useListReservationDaysQuery(undefined, polling);
  // PENDING_FILTER or a businessDate. Until staff select one, it follows the current businessDate.
  const [selectedFilter, setSelectedFilter] = useState<string>();
  const filter = selectedFilter ?? store.businessDate;
  const [openSheet, setOpenSheet] = useState<'date' | 'reservation'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const businessDate = filter === PENDING_FILTER ? store.businessDate : filter;
  const pendingCount = pendingQuery.data?.length ?? 0;
  const days = daysQuery.data ?? [];
  const listedDays = days.filter((day, index) => index < ALWAYS_LISTED_DAY_COUNT || day.reservationCount > 0);
  const listedDates = new Set([store.businessDate, businessDate, ...listedDays.map((day) => day.businessDate)]);
  const findDay = (date: string): (typeof days)[number] | undefined => days.find((day) => day.businessDate === date);
  const dayOptions = [...listedDates].sort().map((date) => ({
    value: date,
    label: appendCount(getDayLabel(date), findDay(date)?.reservationCount ?? 0),
  }));

  function showDate(date: string): void {
    setSelectedFilter(date);
    closeSheet();
  }

  return (
    <Screen
      title={t('reservations.title')}
      subtitle={
        filter === PENDING_FILTER
          ? t('reservations.pending')
          : formatDate(businessDate, { weekday: 'long', month: 'long', day: 'numeric' })
      }
      headerActions={
        <IconButton
          isOnHeader
          icon="calendar-search"
          label={t('reservations.goToDate')}
          onPress={() => setOpenSheet('date')}
        />
      }
      primaryAction={{ label: t('reservations.new'), onPress: () => setOpenSheet('reservation') }}
      toolbar={
        <ChipBar
          options={[
            { value: PENDING_FILTER, label: appendCount(t('reservations.pending'), pendingCount) },
            ...dayOptions,
          ]}
          value={filter}
          onChange={setSelectedFilter}
        />
      }
    >
      {filter === PENDING_FILTER ? (
        <PendingReservationList query={pendingQuery} />
      ) : (
        <DayReservationList
          key={businessDate}
          businessDate={businessDate}
          header={
            pendingCount > 0 && (
              <Banner
                icon="calendar-clock-outline"
                message={t('reservations.pendingBanner', { count: pendingCount })}
                action={{ label: t('reservations.review'), onPress: () => setSelectedFilter(PENDING_FILTER) }}
              />
            )
          }
        />
      )}
      {openSheet === 'date' && <DateSheet initialDate={businessDate} onSelect={showDate} onClose={closeSheet} />}
      {openSheet === 'reservation' && (
        <ReservationSheet
          initialDate={findDay(businessDate) ? businessDate : store.businessDate}
          onCreated={(reservation) => showDate(reservation.businessDate)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
