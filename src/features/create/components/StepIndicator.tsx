import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const STEPS = [1, 2, 3] as const;

export function StepIndicator({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('create.step', { step, stepCount: STEPS.length })}
      className="flex-row gap-1.5 px-5 pb-3.5"
    >
      {STEPS.map((barStep) => (
        <View
          key={barStep}
          className={clsx('h-1 flex-1 rounded-full', barStep <= step ? 'bg-accent' : 'bg-border')}
        />
      ))}
    </View>
  );
}
