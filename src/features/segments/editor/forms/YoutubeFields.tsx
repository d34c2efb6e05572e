import { getStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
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
          />
        }
        placeholder="youtu.be/…"
        inputMode="url"
        returnKeyType="done"
        value={url}
        error={error}
        hint={
          video?.startSec
            ? t('segmentEditor.youtube.startsAt', { time: formatPlaybackTime(video.startSec) })
            : undefined
        }
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {video && (
        <View className="aspect-video items-center justify-center overflow-hidden rounded-card bg-control">
          <Icon name="smart-display" color="muted" size={40} />
          <Image
            accessible
            accessibilityLabel={t('segmentEditor.youtube.thumbnail')}
            source={getYoutubeThumbnailUrl(video.youtubeId)}
            cachePolicy="memory"
            transition={200}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </>
  );
}
