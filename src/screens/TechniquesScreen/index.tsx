export function TechniquesScreen() {
  return null;
}
