import { router } from 'expo-router';

/** A screen opened by a deep link has nothing behind it, and returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function navigateHome(): void {
  router.dismissTo('/');
}
