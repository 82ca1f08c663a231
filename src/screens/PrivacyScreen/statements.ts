import type { IconName } from '../../types/content';

export interface PrivacyStatement {
  icon: IconName;
  title: string;
  text: string;
}

export const PRIVACY_STATEMENTS: PrivacyStatement[] = [
  {
    icon: 'cellphone-check',
    title: 'Nothing leaves this phone',
    text: 'Your quests, notes, diary, boards and settings are stored only here. Fourleaf has no account, server, adverts or analytics, and its developer collects nothing about you.',
  },
  {
    icon: 'cloud-off-outline',
    title: 'Left out of backups',
    text: 'Fourleaf tells your phone to leave its data out of backups, so a new phone starts empty. If you lose this phone or remove the app, your data can’t be brought back.',
  },
  {
    icon: 'lock-outline',
    title: 'Protected only by your phone’s lock',
    text: 'Fourleaf has no passcode or encryption of its own. Anyone who can unlock your phone can open the app and read what you wrote, so a screen lock is worth having.',
  },
  {
    icon: 'bell-outline',
    title: 'Discreet notifications',
    text: 'Reminders and timer alerts are made on this phone. They never include anything you have written.',
  },
  {
    icon: 'trash-can-outline',
    title: 'Yours to delete',
    text: 'You can delete any diary entry or task by itself. “Reset all progress” in Settings deletes everything at once.',
  },
];
