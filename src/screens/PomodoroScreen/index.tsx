export function PomodoroScreen() {
  return null;
}
