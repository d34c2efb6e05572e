import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { CharacterCounter } from './CharacterCounter';
import { InlineMessage } from './InlineMessage';
import { SectionLabel } from './SectionLabel';
import { useInputAppearance } from './useInputAppearance';

/** For text that must arrive exactly as typed: phrases, table cells, links and emails. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

// `maxLength` is left out because it cuts off pinyin input while it is being composed.
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** Shows a counter beside the label. */
  characterLimit?: number;
  labelAction?: ReactNode;
  /** An IconButton inside the field. */
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  characterLimit,
  labelAction,
  trailing,
  hint,
  error,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputAppearance = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-border';
  const counter = characterLimit && (
    <CharacterCounter text={inputProps.value ?? ''} limit={characterLimit} />
  );

  return (
    <View className="gap-1.5">
      {!isLabelHidden && <SectionLabel label={label} trailing={labelAction ?? counter} />}
      <View
        className={clsx(
          'flex-row items-center rounded-[26px] border bg-control',
          error ? 'border-danger' : validBorderClass,
        )}
      >
        <TextInput
          aria-label={label}
          className={clsx(
            'min-w-0 flex-1 px-5 py-3.5 font-regular text-[16px] text-foreground placeholder:text-muted',
            className ?? 'min-h-[50px]',
          )}
          {...inputAppearance}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing && <View className="-ml-3 pr-1">{trailing}</View>}
      </View>
      {error ? <InlineMessage color="danger" message={error} /> : null}
      {!error && hint ? <InlineMessage message={hint} /> : null}
    </View>
  );
}
