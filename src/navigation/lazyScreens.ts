import { createLazyScreen } from './createLazyScreen';

/** Every screen except Today and Panic help, which a cold start must reach without waiting. */
export const lazyScreens = {
  Onboarding: createLazyScreen(
    async () => (await import('../screens/OnboardingScreen')).OnboardingScreen,
  ),
  Techniques: createLazyScreen(
    async () => (await import('../screens/TechniquesScreen')).TechniquesScreen,
  ),
  Knowledge: createLazyScreen(
    async () => (await import('../screens/KnowledgeScreen')).KnowledgeScreen,
  ),
  Progress: createLazyScreen(
    async () => (await import('../screens/ProgressScreen')).ProgressScreen,
  ),
  Player: createLazyScreen(async () => (await import('../screens/PlayerScreen')).PlayerScreen),
  QuestDetail: createLazyScreen(
    async () => (await import('../screens/QuestDetailScreen')).QuestDetailScreen,
  ),
  Diary: createLazyScreen(async () => (await import('../screens/DiaryScreen')).DiaryScreen),
  DiaryEntry: createLazyScreen(
    async () => (await import('../screens/DiaryEntryScreen')).DiaryEntryScreen,
  ),
  Pomodoro: createLazyScreen(
    async () => (await import('../screens/PomodoroScreen')).PomodoroScreen,
  ),
  Matrix: createLazyScreen(async () => (await import('../screens/MatrixScreen')).MatrixScreen),
  Kanban: createLazyScreen(async () => (await import('../screens/KanbanScreen')).KanbanScreen),
  Topic: createLazyScreen(async () => (await import('../screens/TopicScreen')).TopicScreen),
  Article: createLazyScreen(async () => (await import('../screens/ArticleScreen')).ArticleScreen),
  Achievements: createLazyScreen(
    async () => (await import('../screens/AchievementsScreen')).AchievementsScreen,
  ),
  History: createLazyScreen(async () => (await import('../screens/HistoryScreen')).HistoryScreen),
  Settings: createLazyScreen(
    async () => (await import('../screens/SettingsScreen')).SettingsScreen,
  ),
  Privacy: createLazyScreen(async () => (await import('../screens/PrivacyScreen')).PrivacyScreen),
  Licences: createLazyScreen(
    async () => (await import('../screens/LicencesScreen')).LicencesScreen,
  ),
};
