import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Topic } from './content';

export type TabParamList = {
  Today: undefined;
  Techniques: undefined;
  Knowledge: undefined;
  Progress: undefined;
};

export type RootStackParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  Panic: undefined;
  Player: { techniqueId: string };
  QuestDetail: { questId: string };
  Diary: undefined;
  /** Without `entryId` the form creates an entry. */
  DiaryEntry: { entryId: string } | undefined;
  Pomodoro: undefined;
  Matrix: undefined;
  Kanban: undefined;
  Topic: { topic: Topic };
  Article: { articleId: string };
  Achievements: undefined;
  History: undefined;
  Settings: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
