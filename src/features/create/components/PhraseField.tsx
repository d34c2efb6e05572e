import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/FormTextField';
import { InlineMessage } from '@/components/InlineMessage';
import { TextButton } from '@/components/TextButton';
import { VERBATIM_INPUT_PROPS } from '@/components/TextField';
import { useLanguage } from '@/i18n/useLanguage';
import { LIMITS } from '@/services/generated/constants';
import { playSelectionHaptic } from '@/utils/haptics';
import { suggestPhrase } from '@/utils/phraseSuggestion';

import { isValidPhrase, isWeakPhrase } from '../phraseRules';
import type { DetailsValues } from '../schemas';

function PhraseHint({ phrase }: { phrase: string }): ReactElement {
  const { t } = useTranslation();

  if (!isValidPhrase(phrase)) {
    return (
      <InlineMessage icon="info-outline" message={t('errors.invalid_phrase', { limits: LIMITS })} />
    );
  }
  if (isWeakPhrase(phrase)) {
    return (
      <InlineMessage
        icon="warning-amber"
        color="warning"
        message={t('create.details.weakPhrase')}
      />
    );
  }
  return <InlineMessage icon="key" message={t('create.details.phraseHint')} />;
}

export function PhraseField({ control }: { control: Control<DetailsValues> }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'phrase' });

  function replacePhrase(): void {
    playSelectionHaptic();
    field.onChange(suggestPhrase(language));
  }

  return (
    <View className="gap-2">
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="phrase"
        label={t('create.details.phraseLabel')}
        labelAction={
          <TextButton
            icon="casino"
            label={t('create.details.suggest')}
            onPress={replacePhrase}
            className="-my-2"
          />
        }
        // Four long words are wider than a phone.
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        autoComplete="off"
        // Typing replaces the suggestion.
        selectTextOnFocus
      />
      {!fieldState.error && <PhraseHint phrase={field.value} />}
    </View>
  );
}
