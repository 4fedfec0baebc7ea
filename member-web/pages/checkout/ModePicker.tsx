import { mdiMopedOutline, mdiShoppingOutline, mdiSilverwareForkKnife } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderMode } from '@/common/api/memberApi.generated';
import { Icon } from '../../components/Icon';
import { useStorefront } from '../../hooks/useStorefront';
import { updateCheckout } from '../../state/checkoutSlice';
import { useAppDispatch } from '../../state/reduxStore';
import styles from './ModePicker.module.css';

const MODE_OPTIONS = [
  { mode: 'pickup', icon: mdiShoppingOutline },
  { mode: 'delivery', icon: mdiMopedOutline },
  { mode: 'dine_in', icon: mdiSilverwareForkKnife },
] as const;

interface ModePickerProps {
  selectedMode: OrderMode;
  diningTableName: string | undefined;
}

export function ModePicker({ selectedMode, diningTableName }: ModePickerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { modes } = useStorefront();
  // A selected mode stays listed after the store turns it off, so an order never changes mode silently.
  const options = MODE_OPTIONS.filter(({ mode }) => modes.includes(mode) || mode === selectedMode);
  return (
    <div role="radiogroup" aria-label={t('checkout.mode')} className={styles.modes}>
      {options.map(({ mode, icon }) => (
        <label key={mode}>
          <input
            type="radio"
            name="mode"
            checked={mode === selectedMode}
            onChange={() => dispatch(updateCheckout({ mode }))}
          />
          <Icon path={icon} size={24} />
          {(mode === 'dine_in' && diningTableName) || t(`checkout.modes.${mode}`)}
        </label>
      ))}
    </div>
  );
}
