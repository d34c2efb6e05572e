import { useState } from 'react';

import type { UnsentTextKey } from '@/store/unsentTextsSlice';

export function useUnsentText(_key: UnsentTextKey): [string, (text: string) => void] {
  return useState('');
}
