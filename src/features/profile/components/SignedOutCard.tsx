import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

/** Shorter than a SignInPrompt, so that the settings that need no account stay in view. */
export function SignedOutCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3.5">
        <IconTile isRound icon="person" size={56} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {t('profile.signedOutTitle')}
          </Text>
          <Text variant="detail" color="muted">
            {t('profile.signedOutMessage')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          className="grow"
          label={t('common.signUp')}
          onPress={() => router.push('/sign-up')}
        />
        <Button
          className="grow"
          variant="secondary"
          label={t('common.signIn')}
          onPress={() => router.push('/sign-in')}
        />
      </View>
    </Card>
  );
}
