import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import type { DateTimePickerProps } from './dependencies';

const DIALOG_FORMATS = {
  date: { weekday: 'short', day: 'numeric', month: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  if (Platform.OS === 'ios') return <InlinePicker {...props} />;

  // Android has no combined control, only one dialog for the date and one for the time.
  return (
    <View style={styles.row}>
      <DialogButton {...props} mode="date" />
      <DialogButton {...props} mode="time" />
    </View>
  );
}

function InlinePicker({
  onChange,
  colorScheme,
  colors,
  ...props
}: DateTimePickerProps): ReactElement {
  return (
    <View style={styles.row}>
      <NativeDateTimePicker
        {...props}
        mode="datetime"
        display="compact"
        themeVariant={colorScheme}
        accentColor={colors.accent}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}

function DialogButton(props: DateTimePickerProps & { mode: 'date' | 'time' }): ReactElement {
  const { mode, value, minimumDate, maximumDate, colors } = props;
  const formattedValue = new Intl.DateTimeFormat(props.locale, DIALOG_FORMATS[mode]).format(value);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => props.onChange(date),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${props.accessibilityLabel}, ${formattedValue}`}
      android_ripple={{ color: colors.accent, foreground: true }}
      onPress={openDialog}
      style={[styles.button, { backgroundColor: colors.control }]}
    >
      <Text style={[styles.buttonText, { color: colors.foreground }]}>{formattedValue}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, minHeight: 48 },
  button: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 20,
    borderRadius: 24,
    overflow: 'hidden',
  },
  buttonText: { fontSize: 16, fontWeight: '600' },
});
