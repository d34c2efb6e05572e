import type { ReactElement } from 'react';

import { countCharacters } from '@/utils/text';

import { Text } from './Text';

interface CharacterCounterProps {
  text: string;
  limit: number;
}

export function CharacterCounter({ text, limit }: CharacterCounterProps): ReactElement {
  const characterCount = countCharacters(text);

  return (
    <Text variant="detail" color={characterCount > limit ? 'danger' : 'muted'}>
      {characterCount}/{limit}
    </Text>
  );
}
