import type { DateTimePickerAndroid, IOSNativeProps } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import type { TimePickerProps } from '../nativeViews';

/** Hermes keeps its launch time zone after the system's changes, so both sides use a fixed one. */
const PICKER_TIME_ZONE = 'UTC';

function toPickerDate(timeOfDay: string): Date {
  return new Date(`2000-01-01T${timeOfDay}:00Z`);
}

function readPickerTime(pickerDate: Date): string {
  return [pickerDate.getUTCHours(), pickerDate.getUTCMinutes()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function createIosTimePicker(DateTimePicker: ComponentType<IOSNativeProps>) {
  return function IosTimePicker(props: TimePickerProps) {
    const { value, onChange, accessibilityLabel, colorScheme, accentColor } = props;
    return (
      <DateTimePicker
        mode="time"
        display="compact"
        timeZoneName={PICKER_TIME_ZONE}
        value={toPickerDate(value)}
        onValueChange={(_event, date) => onChange(readPickerTime(date))}
        accessibilityLabel={accessibilityLabel}
        themeVariant={colorScheme}
        accentColor={accentColor}
      />
    );
  };
}

export function createAndroidTimePicker(dialog: typeof DateTimePickerAndroid) {
  return function AndroidTimePicker(props: TimePickerProps) {
    const { value, onChange, accessibilityLabel, accentColor, fontFamily } = props;
    const pickerDate = toPickerDate(value);
    const timeLabel = pickerDate.toLocaleTimeString(undefined, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone: PICKER_TIME_ZONE,
    });

    function openDialog() {
      dialog.open({
        mode: 'time',
        timeZoneName: PICKER_TIME_ZONE,
        value: pickerDate,
        onValueChange: (_event, date) => onChange(readPickerTime(date)),
      });
    }

    return (
      <Pressable
        role="button"
        aria-label={`${accessibilityLabel}, ${timeLabel}`}
        onPress={openDialog}
        style={({ pressed }) => [
          styles.button,
          { borderColor: accentColor },
          pressed && styles.pressed,
        ]}
      >
        <Text style={[styles.label, { color: accentColor, fontFamily }]}>{timeLabel}</Text>
      </Pressable>
    );
  };
}

const styles = StyleSheet.create({
  button: {
    minWidth: 44,
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 14,
  },
  pressed: { opacity: 0.7 },
  label: { fontSize: 16 },
});
