import type { DateTimePickerProps } from '@/platform/dependencies';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import type { ReactElement } from 'react';

function toInputValue(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm");
}

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label={props.accessibilityLabel}
      lang={props.locale}
      value={toInputValue(props.value)}
      min={props.minimumDate && toInputValue(props.minimumDate)}
      max={props.maximumDate && toInputValue(props.maximumDate)}
      onChange={(event) => {
        const date = new Date(event.target.value);
        if (isValid(date)) props.onChange(date);
      }}
      style={{
        height: 48,
        padding: '0 20px',
        border: 'none',
        borderRadius: 24,
        font: '600 16px system-ui',
        color: props.colors.foreground,
        background: props.colors.control,
        colorScheme: props.colorScheme,
      }}
    />
  );
}
