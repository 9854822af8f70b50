import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '@/services/appServices';

/** The library's Android component reopens its dialog on every render, which resets the selection. */
function AndroidDateTimePicker({ onValueChange, onDismiss, ...options }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => onValueChange(value),
      onDismiss,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(options.mode);
  }, [options.mode]);
  return null;
}

/** The spinner follows the system's 12- or 24-hour setting, and fits a 320 pt screen. */
function IosDateTimePicker({ mode, value, maximumDate, onValueChange }: DateTimePickerProps) {
  return (
    <DateTimePicker
      display="spinner"
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      onValueChange={(_event, nextValue) => onValueChange(nextValue)}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });

export const DeviceDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
