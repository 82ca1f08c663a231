interface UnitPoint {
  x: number;
  y: number;
}

/** A childless linear gradient that fills its parent view. */
export interface GradientProps {
  colors: string[];
  start: UnitPoint;
  end: UnitPoint;
}

/** A compact control that shows a time and opens the system time picker when pressed. */
export interface TimePickerProps {
  /** Local time, `HH:mm`. */
  value: string;
  onChange(value: string): void;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  fontFamily: string;
}
