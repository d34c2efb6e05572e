import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { ThemeProvider } from '@/components/Theme';
import type { Media } from '@/services/generated/schema';

import { GalleryPhoto } from './GalleryPhoto';
import { getAspectRatio } from './getAspectRatio';

const CLOSE_PULL_DISTANCE = 100;
const DEFAULT_MAX_SCALE = 4;
// Twice as tall as wide, which is about the shape of a phone's screen.
const SCREEN_ASPECT_RATIO = 1 / 2;

interface PhotoGalleryProps {
  photos: Media[];
  initialIndex: number;
  onClose: () => void;
}

/** A scrolling screenshot starts as a narrow strip, and must zoom to at least the full width. */
function getMaxScale(photo: Media): number {
  return Math.max(DEFAULT_MAX_SCALE, SCREEN_ASPECT_RATIO / getAspectRatio(photo));
}

/** Full-screen photos: pinch or double-tap to zoom, swipe for the next, pull down to close. */
export function PhotoGallery({ photos, initialIndex, onClose }: PhotoGalleryProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [failedIndex, setFailedIndex] = useState<number | null>(null);
  const activePhoto = photos[activeIndex];

  function handleVerticalPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    if (released && Math.abs(translateY) > CLOSE_PULL_DISTANCE) scheduleOnRN(onClose);
  }

  const pager = photos.length > 1 && (
    <View className="flex-row items-center self-center rounded-full bg-card">
      <IconButton
        icon="chevron-left"
        label={t('segmentView.previousPhoto')}
        isDisabled={activeIndex === 0}
        onPress={() => galleryRef.current?.setIndex(activeIndex - 1)}
      />
      <Text variant="detailStrong">
        {t('segmentView.photoPosition', { number: activeIndex + 1, total: photos.length })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('segmentView.nextPhoto')}
        isDisabled={activeIndex === photos.length - 1}
        onPress={() => galleryRef.current?.setIndex(activeIndex + 1)}
      />
    </View>
  );

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeProvider scheme="dark">
          <StatusBar style="light" />
          <View className="flex-1 bg-black" onAccessibilityEscape={onClose}>
            <Gallery
              ref={galleryRef}
              data={photos}
              keyExtractor={(photo) => photo.id}
              renderItem={(photo, index) => (
                <GalleryPhoto
                  media={photo}
                  isActive={index === activeIndex && index !== failedIndex}
                  onError={() => setFailedIndex(index)}
                />
              )}
              initialIndex={initialIndex}
              maxScale={activePhoto && getMaxScale(activePhoto)}
              windowSize={3}
              gap={16}
              tapOnEdgeToItem={false}
              onIndexChange={setActiveIndex}
              onVerticalPull={handleVerticalPull}
            />
            <View className="absolute left-3 rounded-full bg-card" style={{ top: top + 8 }}>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            <View
              className="absolute inset-x-5 gap-3"
              style={{ bottom: bottom + 16, pointerEvents: 'box-none' }}
            >
              {failedIndex === activeIndex && (
                <View className="rounded-card bg-card">
                  <Banner
                    icon="broken-image"
                    color="danger"
                    message={t('segmentView.photoFailed')}
                    action={{ label: t('common.retry'), onPress: () => setFailedIndex(null) }}
                  />
                </View>
              )}
              {pager}
            </View>
          </View>
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
