import { router } from 'expo-router';

/** Closes any screens that lie over the tabs first, so that they never pile up. */
export function openTab(href: string): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
