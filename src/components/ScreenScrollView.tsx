import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useContentPadding } from './useContentPadding';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a Screen, with the standard padding and gap. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps): ReactElement {
  const padding = useContentPadding();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ flexGrow: 1, gap: 14, ...padding }, contentContainerStyle]}
      {...props}
    />
  );
}
