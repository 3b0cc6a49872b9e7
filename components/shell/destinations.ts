import type { IconName } from '@/components/ui/Icon';
import { screenNames } from '@/lib/tamil/navigation';

export type Destination = { href: string; label: string; icon: IconName };

export const TABS: Destination[] = [
  { href: '/', label: screenNames.home, icon: 'home-outline' },
  { href: '/rasi-palan', label: screenNames.rasiPalan, icon: 'sparkles-outline' },
  { href: '/panchangam', label: screenNames.panchangam, icon: 'sunny-outline' },
  { href: '/more', label: screenNames.more, icon: 'ellipsis-horizontal-circle-outline' },
];

export const FEATURE_DESTINATIONS: Destination[] = [
  { href: '/festivals', label: screenNames.festivals, icon: 'flame-outline' },
];

export const APP_DESTINATIONS: Destination[] = [
  { href: '/reminder', label: screenNames.reminder, icon: 'alarm-outline' },
  { href: '/settings', label: screenNames.settings, icon: 'settings-outline' },
];
