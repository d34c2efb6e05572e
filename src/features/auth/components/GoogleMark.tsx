import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export function GoogleMark(): ReactElement {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={require('../../../../assets/google-mark.svg')}
      style={{ width: 22, height: 22 }}
    />
  );
}
