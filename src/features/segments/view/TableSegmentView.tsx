import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DividedCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import type { TableSegment } from '@/services/generated/schema';

const ROW_CLASSES = 'min-h-[46px] flex-row gap-3 px-4 py-3';

function TableRow({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();

  async function copyValue(): Promise<void> {
    await setStringAsync(value);
    toast.showSuccess(t('common.copied'));
  }

  if (value === '') {
    return (
      <View className={ROW_CLASSES}>
        <Text selectable variant="row" color="muted" className="min-w-0 flex-1">
          {label}
        </Text>
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      accessibilityHint={t('segmentView.copyHint')}
      onPress={copyValue}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      <Text variant="row" color="muted" className="w-[32%]">
        {label}
      </Text>
      <Text variant="rowStrong" className="min-w-0 flex-1">
        {value}
      </Text>
      <View className="pt-0.5">
        <Icon name="content-copy" color="muted" size={17} />
      </View>
    </Pressable>
  );
}

export function TableSegmentView({ rows }: Pick<TableSegment, 'rows'>): ReactElement {
  return (
    <DividedCard>
      {rows.map(([label, value], index) => (
        <TableRow key={index} label={label} value={value} />
      ))}
    </DividedCard>
  );
}
