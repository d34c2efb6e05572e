import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { BRAND_GRADIENT } from '@/constants/tokens';
import type { User } from '@/services/generated/schema';
import { countCharacters } from '@/utils/text';

import { AvatarEditor } from './AvatarEditor';

const SHORT_NAME_MAX_LENGTH = 18;

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <LinearGradient
        colors={BRAND_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ height: 72 }}
      />
      <View className="-mt-12 items-center gap-0.5 px-4 pb-4">
        <AvatarEditor user={user} />
        <Text
          variant={countCharacters(user.displayName) > SHORT_NAME_MAX_LENGTH ? 'heading' : 'title'}
          className="mt-1 max-w-full text-center"
        >
          {user.displayName}
        </Text>
        <Text variant="detail" color="muted" className="max-w-full text-center">
          {user.email}
        </Text>
        {user.role === 'admin' && (
          <View className="mt-1.5">
            <Badge icon="shield" color="board" label={t('profile.adminBadge')} />
          </View>
        )}
      </View>
    </Card>
  );
}
