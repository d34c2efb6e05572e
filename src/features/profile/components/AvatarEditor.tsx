import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { DividedCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/Theme';
import { useToast } from '@/components/Toast';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { PickedFile } from '@/platform/dependencies';
import { useDependencies } from '@/platform/DependenciesContext';
import { LIMITS } from '@/services/generated/constants';
import type { User } from '@/services/generated/schema';
import { useAvatarMutation } from '@/services/useMe';
import { hasErrorCode } from '@/utils/requestError';

export function AvatarEditor({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const toast = useToast();
  const { mediaPicker, openSettings } = useDependencies();
  const avatar = useAvatarMutation();
  const [sheet, setSheet] = useState<'options' | 'permission' | null>(null);
  const closeSheet = (): void => setSheet(null);

  function saveAvatar(file: PickedFile | null): void {
    closeSheet();
    if (file && file.bytes > LIMITS.photoMaxBytes) {
      toast.showError(t('profile.photo.tooLarge'));
      return;
    }
    avatar.mutate(file, {
      onSuccess: () => toast.showSuccess(t(file ? 'profile.photo.saved' : 'profile.photo.removed')),
      onError: (error) =>
        toast.showError(
          hasErrorCode(error, 'unsupported_media_type')
            ? t('profile.photo.unsupported')
            : getErrorMessage(t, error),
        ),
    });
  }

  async function pickPhoto(): Promise<void> {
    closeSheet();
    try {
      const result = await mediaPicker.pickAvatar();
      if (result.status === 'permission-denied') setSheet('permission');
      if (result.status === 'picked' && result.files[0]) saveAvatar(result.files[0]);
    } catch {
      toast.showError(t('profile.photo.unreadable'));
    }
  }

  function navigateToSettings(): void {
    closeSheet();
    void openSettings();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t(user.avatarUrl ? 'profile.photo.change' : 'profile.photo.add')}
        aria-busy={avatar.isPending}
        disabled={avatar.isPending}
        onPress={() => (user.avatarUrl ? setSheet('options') : void pickPhoto())}
        className="rounded-full bg-card p-1 active:opacity-80"
      >
        <Avatar author={user} size={88} />
        <View className="absolute bottom-0 right-0 h-[34px] w-[34px] items-center justify-center rounded-full border-[3px] border-card bg-accentFill">
          {avatar.isPending ? (
            <ActivityIndicator aria-hidden size="small" color={colors.onFill} />
          ) : (
            <Icon name="photo-camera" color="onFill" size={16} />
          )}
        </View>
      </Pressable>
      {sheet === 'options' && (
        <Sheet title={t('profile.photo.title')} onClose={closeSheet}>
          <DividedCard>
            <ListRow icon="image" title={t('profile.photo.choose')} onPress={pickPhoto} />
            <ListRow
              icon="delete-outline"
              color="danger"
              title={t('profile.photo.remove')}
              trailing={null}
              onPress={() => saveAvatar(null)}
            />
          </DividedCard>
        </Sheet>
      )}
      {sheet === 'permission' && (
        <Sheet title={t('profile.photo.deniedTitle')} onClose={closeSheet}>
          <Text variant="row" color="muted" className="mb-2">
            {t('profile.photo.deniedMessage')}
          </Text>
          <Button label={t('common.openSettings')} onPress={navigateToSettings} />
        </Sheet>
      )}
    </>
  );
}
