import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/Button';
import { DateTimeField } from '@/src/components/form/DateTimeField';
import { Sheet } from '@/src/components/layout/Sheet';

interface DateSheetProps {
  initialDate: string;
  onSelect(date: string): void;
  onClose(): void;
}

export function DateSheet({ initialDate, onSelect, onClose }: DateSheetProps): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet
      title={t('reservations.goToDate')}
      footer={<Button grow={1} label={t('reservations.show')} onPress={() => onSelect(date)} />}
      onClose={onClose}
    >
      <DateTimeField mode="date" label={t('reservations.date')} value={date} onChange={setDate} />
    </Sheet>
  );
}
