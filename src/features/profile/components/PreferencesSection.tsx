import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { selectBlockedAuthors } from '@/store/blockedAuthorsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged, selectPreferences } from '@/store/preferencesSlice';

import { SettingsSection } from './SettingsSection';

type ChoiceRowProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  icon: IconName;
};

function ChoiceRow<Value extends string>({ icon, ...props }: ChoiceRowProps<Value>): ReactElement {
  return (
    <View>
      <ListRow icon={icon} title={props.label} />
      <View className="px-4 pb-3.5">
        <SegmentedControl {...props} />
      </View>
    </View>
  );
}

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const blockedCount = Object.keys(useAppSelector(selectBlockedAuthors)).length;

  return (
    <SettingsSection label={t('profile.preferences')}>
      <ChoiceRow
        icon="contrast"
        label={t('profile.theme')}
        value={preferences.theme}
        onChange={(theme) => dispatch(preferencesChanged({ theme }))}
        options={[
          { value: 'system', label: t('profile.system') },
          { value: 'light', label: t('profile.light') },
          { value: 'dark', label: t('profile.dark') },
        ]}
      />
      <ChoiceRow
        icon="translate"
        label={t('profile.language')}
        value={preferences.language}
        onChange={(language) => dispatch(preferencesChanged({ language }))}
        options={[
          { value: 'system', label: t('profile.system') },
          { value: 'en', label: t('common.language.en') },
          { value: 'zh', label: t('common.language.zh') },
        ]}
      />
      <ListRow
        icon="block"
        title={t('profile.blocked.title')}
        trailing={
          <View className="flex-row items-center gap-1">
            {blockedCount > 0 && (
              <Text variant="row" color="muted">
                {blockedCount}
              </Text>
            )}
            <Icon name="chevron-right" color="muted" />
          </View>
        }
        onPress={() => router.push('/settings/blocked-authors')}
      />
    </SettingsSection>
  );
}
