import { getStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { TextField, VERBATIM_INPUT_PROPS } from '@/components/TextField';
import { formatPlaybackTime } from '@/utils/formatPlaybackTime';

import { getYoutubeThumbnailUrl, parseYoutubeLink } from '../youtubeLink';

interface YoutubeFieldsProps {
  url: string;
  error?: string;
  onChange: (url: string) => void;
  onSubmit: () => void;
}

export function YoutubeFields({
  url,
  error,
  onChange,
  onSubmit,
}: YoutubeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const video = parseYoutubeLink(url);

  async function pasteLink(): Promise<void> {
    const text = await getStringAsync();
    if (text) onChange(text.trim());
  }

  return (
    <>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        autoFocus
        label={t('segmentEditor.youtube.label')}
        labelAction={
          <TextButton
            icon="content-paste"
            label={t('segmentEditor.youtube.paste')}
            onPress={() => void pasteLink()}
            className="-my-2"
          />
        }
        placeholder="youtu.be/…"
        inputMode="url"
        returnKeyType="done"
        value={url}
        error={error}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {video && (
        <Card className="flex-row items-center gap-3 p-2">
          <View className="aspect-video w-[46%] items-center justify-center overflow-hidden rounded-[15px] bg-control">
            <Icon name="smart-display" color="muted" size={28} />
            <Image
              accessible
              accessibilityLabel={t('segmentEditor.youtube.thumbnail')}
              source={getYoutubeThumbnailUrl(video.youtubeId)}
              cachePolicy="memory"
              transition={200}
              style={StyleSheet.absoluteFill}
            />
          </View>
          <View className="flex-1">
            <Text variant="rowStrong">{t('segmentView.youtubeUntitled')}</Text>
            {video.startSec !== null && (
              <Text variant="detail" color="muted">
                {t('segmentEditor.youtube.startsAt', { time: formatPlaybackTime(video.startSec) })}
              </Text>
            )}
          </View>
        </Card>
      )}
    </>
  );
}
