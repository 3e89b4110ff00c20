export interface ReceivedPush {
  token: string;
  title: string;
  body: string;
  path: string;
  platform: 'ios' | 'android';
  collapseId: string;
  isQuiet: boolean;
  /** Android only. */
  channelId?: string;
}
