import { router } from 'expo-router';

/** Goes back, or to the Open tab when a link opened this screen and there is no history. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Closes every pushed screen and shows the Open tab. */
export function navigateHome(): void {
  // `dismissTo` does nothing when another tab is showing and there is no screen to close.
  if (router.canDismiss()) {
    router.dismissTo('/');
  } else {
    router.navigate('/');
  }
}
