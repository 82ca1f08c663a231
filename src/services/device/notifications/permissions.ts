import type { NotificationPermission } from '../../notifications';

export type NotifeeLibrary = typeof import('@notifee/react-native');
export type NotificationPermissions = ReturnType<typeof createNotificationPermissions>;

export function createNotificationPermissions(library: NotifeeLibrary) {
  const { default: notifee, AuthorizationStatus } = library;
  let pendingPrompt: Promise<unknown> | null = null;

  async function isAuthorized(): Promise<boolean> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return (
      authorizationStatus === AuthorizationStatus.AUTHORIZED ||
      authorizationStatus === AuthorizationStatus.PROVISIONAL
    );
  }

  async function readPermission(channelId: string): Promise<NotificationPermission> {
    // Android reports the app as authorized even if the user has blocked this channel.
    const isGranted = (await isAuthorized()) && !(await notifee.isChannelBlocked(channelId));
    return isGranted ? 'granted' : 'denied';
  }

  async function requestPermission(channelId: string): Promise<NotificationPermission> {
    if (!(await isAuthorized())) {
      // On Android, a second request would leave the first one's promise pending forever.
      pendingPrompt ??= notifee.requestPermission().finally(() => {
        pendingPrompt = null;
      });
      await pendingPrompt;
    }
    return readPermission(channelId);
  }

  return { readPermission, requestPermission };
}
