import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@/constants/tokens';

import { IconButton } from './IconButton';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { useSheetRegistration } from './SheetProvider';
import { Text } from './Text';
import { useBottomPadding } from './useBottomPadding';

const FULL_HEIGHT_SNAP_POINTS = ['92%'];

interface SheetProps {
  title: string;
  /** Called on drag, backdrop tap, the close button and Android's back button. */
  onClose: () => void;
  /** Fills the screen and leaves scrolling to `children`, instead of fitting and scrolling them. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open for as long as it is mounted: `{isOpen && <Sheet … />}`. Its content
 * renders in a portal, outside the navigator, so route hooks belong in the component above it.
 */
export function Sheet({
  title,
  onClose,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const paddingBottom = useBottomPadding() + keyboardHeight;
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const isMountedRef = useRef(false);
  useSheetRegistration();

  useLayoutEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMountedRef.current = false;
      modal?.dismiss();
    };
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // The closing animation ends after unmounting, when `onClose` could close the caller's next sheet.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  // A sheet's field and button come last, and iOS does not scroll to them when the padding grows.
  function revealFormEnd(): void {
    if (keyboardHeight > 0) scrollViewRef.current?.scrollToEnd();
  }

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="grow gap-3"
      style={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom,
        flex: isFullHeight ? 1 : undefined,
      }}
    >
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        <IconButton
          icon="close"
          color="muted"
          label={t('common.close')}
          onPress={onClose}
          className="-mr-2.5"
        />
      </View>
      {children}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library's default makes the whole sheet one screen reader element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top}
      enableDynamicSizing={!isFullHeight}
      enableContentPanningGesture={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={revealFormEnd}
        >
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}
