export interface NativeAppearance {
  /** Applies to native dialogs, menus and system bars. `unspecified` follows the system. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'unspecified'): void;
}
