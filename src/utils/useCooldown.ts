import { useCallback, useState } from 'react';

import { useClockValue } from './useClockValue';

interface Cooldown {
  remainingSec: number;
  startCooldown: (durationSec: number) => void;
}

export function useCooldown(): Cooldown {
  const [endTime, setEndTime] = useState(0);
  const remainingSec = useClockValue(() => Math.max(0, Math.ceil((endTime - Date.now()) / 1000)));
  const startCooldown = useCallback(
    (durationSec: number) => setEndTime(Date.now() + durationSec * 1000),
    [],
  );

  return { remainingSec, startCooldown };
}
