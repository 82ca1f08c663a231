export interface ScreenAwake {
  activate(): void;
  deactivate(): void;
}
