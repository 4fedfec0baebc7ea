import { mdiAccountCircleOutline, mdiCalendarCheckOutline, mdiSilverwareForkKnife } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { Icon } from './Icon';
import styles from './TabBar.module.css';

const TABS = [
  { name: 'menu', path: '/', icon: mdiSilverwareForkKnife },
  { name: 'book', path: '/book', icon: mdiCalendarCheckOutline },
  { name: 'account', path: '/account', icon: mdiAccountCircleOutline },
] as const;

export function TabBar(): ReactNode {
  const { t } = useTranslation();
  return (
    <nav className={styles.tabBar}>
      {TABS.map(({ name, path, icon }) => (
        <NavLink key={name} to={path}>
          <Icon path={icon} size={24} />
          {t(`common.tabs.${name}`)}
        </NavLink>
      ))}
    </nav>
  );
}
