import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Banner } from '@/components/Banner';

/** Scrolls at large text sizes, where a pinned Banner would push its buttons off the screen. */
export function FooterBanner(props: ComponentProps<typeof Banner>): ReactElement {
  return (
    <ScrollView className="max-h-52 grow-0" alwaysBounceVertical={false}>
      <Banner {...props} />
    </ScrollView>
  );
}
