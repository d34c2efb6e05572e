import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/Toast';

/** Returns a function that opens a URL in the app that the phone has for it. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const toast = useToast();

  return (url) => void openURL(url).catch(() => toast.showError(t('segmentView.linkFailed')));
}
