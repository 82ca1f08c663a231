import type { TimePickerProps } from '../../src/services/nativeViews';

export function TimeInput(props: TimePickerProps) {
  const { value, onChange, accessibilityLabel, colorScheme, accentColor, fontFamily } = props;
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={value}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={{
        height: 44,
        border: 0,
        background: 'none',
        color: accentColor,
        colorScheme,
        fontFamily,
        fontSize: 16,
      }}
    />
  );
}
