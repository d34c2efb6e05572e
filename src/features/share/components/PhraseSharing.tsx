import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ActionFooter } from '@/components/ActionFooter';
import { Button } from '@/components/Button';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { formatDateTime } from '@/i18n/formatTime';
import { useDependencies } from '@/platform/DependenciesContext';
import type { Item } from '@/services/generated/schema';
import { createItemLink } from '@/utils/itemLink';

import { ExpiryCard } from './ExpiryCard';
import { PhraseCard } from './PhraseCard';
import { PublishedHeading } from './PublishedHeading';

/** On a shorter screen the full-size heading and words would push the QR code out of view. */
const MIN_FULL_SIZE_HEIGHT = 700;

interface PhraseSharingProps {
  item: Pick<Item, 'title' | 'expiresAt'>;
  phrase: string;
  isJustPublished: boolean;
}

export function PhraseSharing({ item, phrase, isJustPublished }: PhraseSharingProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { shareText } = useDependencies();
  const { showSuccess, showError } = useToast();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  const { title, expiresAt } = item;
  const showFailure = (): void => showError(t('errors.unknown'));

  function copyPhrase(): void {
    setStringAsync(phrase).then(() => showSuccess(t('share.copied')), showFailure);
  }

  function sharePhrase(): void {
    const time = formatDateTime(i18n, expiresAt, 'short');
    const message = t('share.message', { title, phrase, time, link: createItemLink(phrase) });
    shareText(message).catch(showFailure);
  }

  return (
    <>
      <ScreenScrollView>
        <View className="items-center gap-1">
          {isJustPublished && <PublishedHeading isCompact={isCompact} />}
          <Text variant="row" color="muted" className="text-center">
            {t('share.subtitle')}
          </Text>
        </View>
        <PhraseCard
          phrase={phrase}
          title={title}
          isAnimated={isJustPublished}
          isCompact={isCompact}
        />
        <ExpiryCard expiresAt={expiresAt} />
      </ScreenScrollView>
      <ActionFooter>
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            icon="content-copy"
            label={t('share.copy')}
            onPress={copyPhrase}
            className="min-w-[40%] grow"
          />
          <Button
            icon="ios-share"
            label={t('share.share')}
            onPress={sharePhrase}
            className="min-w-[40%] grow"
          />
        </View>
      </ActionFooter>
    </>
  );
}
