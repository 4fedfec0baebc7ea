import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { formatCalendarDate, formatClockTime } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import { Touchable } from '@/src/components/Touchable';
import { MIN_TOUCH_SIZE } from '@/src/theme';
import type { DateTimeInputProps } from '../adapters';

// The native picker needs a full date; no time zone changes its offset on this one.
const TIME_REFERENCE_DATE = '2024-01-15';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text =
    mode === 'time'
      ? formatClockTime(value, i18n.language)
      : formatCalendarDate(value, i18n.language, { year: 'numeric', month: 'short', day: 'numeric' });

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={text} style={styles.value} onPress={openPicker}>
        <AppText>{text}</AppText>
      </Touchable>
      <DateTimePickerModal
        isVisible={isOpen}
        mode={mode}
        date={parseISO(mode === 'time' ? `${TIME_REFERENCE_DATE}T${value}` : value)}
        locale={i18n.language}
        confirmTextIOS={t('common.done')}
        cancelTextIOS={t('common.cancel')}
        onCancel={() => setIsOpen(false)}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(format(date, mode === 'time' ? 'HH:mm' : 'yyyy-MM-dd'));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
