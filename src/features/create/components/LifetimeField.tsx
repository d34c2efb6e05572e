import { startOfHour } from 'date-fns/startOfHour';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { InlineMessage } from '@/components/InlineMessage';
import { SectionLabel } from '@/components/SectionLabel';
import { useTheme } from '@/components/Theme';
import { formatDateTime, formatPresetHours } from '@/i18n/formatTime';
import { useLanguage } from '@/i18n/useLanguage';
import { useDependencies } from '@/platform/DependenciesContext';
import { LIMITS } from '@/services/generated/constants';
import type { Lifetime } from '@/store/draftsSlice';
import { useClockValue } from '@/utils/useClockValue';

import { getExpiryBounds, getExpiryDate, isValidLifetime } from '../lifetime';
import type { DetailsValues } from '../schemas';

const LOCALES = { en: 'en', zh: 'zh-Hans' };

function ExpiryNote({ lifetime }: { lifetime: Lifetime }): ReactElement {
  const { t, i18n } = useTranslation();
  const isValid = useClockValue(() => isValidLifetime(lifetime));
  const date = useClockValue(() => formatDateTime(i18n, getExpiryDate(lifetime), 'long'));

  if (!isValid) return <InlineMessage color="danger" message={t('errors.invalid_expiry')} />;
  return <InlineMessage message={t('create.details.expiry', { date })} />;
}

export function LifetimeField({ control }: { control: Control<DetailsValues> }): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { DateTimePicker } = useDependencies();
  const language = useLanguage();
  const { value: lifetime, onChange } = useController({ control, name: 'lifetime' }).field;
  const isCustom = 'expiresAt' in lifetime;

  function setExpiry(date: Date): void {
    onChange({ expiresAt: date.toISOString() } satisfies Lifetime);
  }

  return (
    <View className="gap-1">
      <SectionLabel label={t('create.details.lifetimeLabel')} />
      <View
        role="radiogroup"
        aria-label={t('create.details.lifetimeLabel')}
        className="flex-row flex-wrap gap-x-2"
      >
        {LIMITS.lifetimePresetHours.map((lifetimeHours) => (
          <Chip
            key={lifetimeHours}
            label={formatPresetHours(t, lifetimeHours)}
            isSelected={!isCustom && lifetime.lifetimeHours === lifetimeHours}
            onPress={() => onChange({ lifetimeHours } satisfies Lifetime)}
          />
        ))}
        <Chip
          icon="event"
          label={t('create.details.customTime')}
          isSelected={isCustom}
          onPress={() => isCustom || setExpiry(startOfHour(getExpiryDate(lifetime)))}
        />
      </View>
      {isCustom && (
        <DateTimePicker
          {...getExpiryBounds()}
          value={getExpiryDate(lifetime)}
          onChange={setExpiry}
          accessibilityLabel={t('create.details.customTimeLabel')}
          locale={LOCALES[language]}
          colorScheme={scheme}
          colors={colors}
        />
      )}
      <View className="pt-1">
        <ExpiryNote lifetime={lifetime} />
      </View>
    </View>
  );
}
