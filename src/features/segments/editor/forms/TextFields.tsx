import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CharacterCounter } from '@/components/CharacterCounter';
import { LIMITS } from '@/services/generated/constants';

import { FormInput } from './FormInput';

interface TextFieldsProps {
  text: string;
  onChange: (text: string) => void;
}

export function TextFields({ text, onChange }: TextFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="flex-1 overflow-hidden rounded-card border border-border bg-control">
      <FormInput
        autoFocus
        aria-label={t('segmentEditor.text.label')}
        placeholder={t('segmentEditor.text.placeholder')}
        value={text}
        onChangeText={onChange}
        className="flex-1 px-4 pt-4 text-[16px] leading-[24px]"
      />
      <View className="items-end px-4 py-2">
        <CharacterCounter text={text} limit={LIMITS.textMaxLength} />
      </View>
    </View>
  );
}
