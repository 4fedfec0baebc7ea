import { useState, type ReactNode } from 'react';
import { useTheme } from '@/src/theme';
import type { DateTimeInputProps } from '../adapters';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  // While a value is typed the input passes through empty and out-of-range values, which are not reported.
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      required
      {...(mode === 'date' && { min: '2000-01-01', max: '2099-12-31' })}
      value={draft ?? value}
      onBlur={() => setDraft(null)}
      onChange={({ target }) => {
        setDraft(target.value);
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
      style={{
        flex: 1,
        minWidth: 0,
        height: 44,
        padding: 0,
        border: 0,
        background: 'none',
        // The browser highlights the focused part of the value.
        outline: 0,
        font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
