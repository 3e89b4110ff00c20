export interface LinkOpener {
  /** Opens an http(s), `tel:`, `sms:` or `mailto:` URL. Rejects any other scheme. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
}
