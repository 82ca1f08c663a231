export function PanicScreen() {
  return null;
}
