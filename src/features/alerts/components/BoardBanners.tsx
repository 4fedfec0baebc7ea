import type { ReactNode } from 'react';
import { useKeepScreenAwake } from '@/src/hooks/useKeepScreenAwake';
import { NotificationBanner } from './NotificationBanner';
import { SoundPrompt } from './SoundPrompt';

/** Keeps the board awake, and shows one at a time the reasons why a new order could go unnoticed. */
export function BoardBanners(): ReactNode {
  useKeepScreenAwake();
  return <SoundPrompt fallback={<NotificationBanner />} />;
}
