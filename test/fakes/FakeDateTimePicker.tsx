import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/platform/dependencies';

/** Pick a time with `fireEvent.changeText(screen.getByLabelText(label), isoString)`. */
export function FakeDateTimePicker({ accessibilityLabel, value, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={value.toISOString()}
      onChangeText={(isoString) => onChange(new Date(isoString))}
    />
  );
}
