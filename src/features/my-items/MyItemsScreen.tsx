import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SignInPrompt } from '@/components/SignInPrompt';
import { TabHeader } from '@/components/TabHeader';
import { useCurrentUser } from '@/store/hooks';

import { ExpiredItemList } from './components/ExpiredItemList';
import { LiveItemList } from './components/LiveItemList';

function ItemTabs({ ownerId }: { ownerId: string }): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'live' | 'expired'>('live');

  return (
    <>
      <View className="px-5 pb-3.5">
        <SegmentedControl
          label={t('myItems.tabsLabel')}
          options={[
            { value: 'live', label: t('myItems.live') },
            { value: 'expired', label: t('myItems.expiredToday') },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'live' ? <LiveItemList ownerId={ownerId} /> : <ExpiredItemList ownerId={ownerId} />}
    </>
  );
}

export function MyItemsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen>
      <TabHeader title={t('myItems.title')} />
      {user ? (
        <ItemTabs key={user.id} ownerId={user.id} />
      ) : (
        <ScreenScrollView>
          <SignInPrompt
            icon="layers"
            title={t('myItems.signedOutTitle')}
            message={t('myItems.signedOutMessage')}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
