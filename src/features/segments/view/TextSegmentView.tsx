import type { ReactElement } from 'react';

import { Text } from '@/components/Text';

import { splitLinks } from './splitLinks';
import { useOpenLink } from './useOpenLink';

export function TextSegmentView({ text }: { text: string }): ReactElement {
  const openLink = useOpenLink();

  return (
    <Text selectable>
      {splitLinks(text).map(({ text: partText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color="accent"
            className="underline"
            onPress={() => openLink(url)}
          >
            {partText}
          </Text>
        ) : (
          partText
        ),
      )}
    </Text>
  );
}
