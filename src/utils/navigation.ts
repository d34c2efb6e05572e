import { router } from 'expo-router';

/** Goes back, or to the Open tab when a link opened this screen and there is no history. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
