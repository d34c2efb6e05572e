import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';

import { PendingListingList } from './components/PendingListingList';
import { ReportGroupList } from './components/ReportGroupList';

export function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<'listings' | 'reports'>('listings');

  return (
    <Screen>
      <NavigationBar title={t('admin.title')} />
      <View className="px-5 pb-3.5">
        <SegmentedControl
          label={t('admin.title')}
          options={[
            { value: 'listings', label: t('admin.listingsTab') },
            { value: 'reports', label: t('admin.reportsTab') },
          ]}
          value={queue}
          onChange={setQueue}
        />
      </View>
      {queue === 'listings' ? <PendingListingList /> : <ReportGroupList />}
    </Screen>
  );
}
