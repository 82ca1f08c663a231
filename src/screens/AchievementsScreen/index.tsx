export function AchievementsScreen() {
  return null;
}
