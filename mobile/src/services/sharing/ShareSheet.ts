export interface ShareContent {
  message: string;
  url?: string;
}

export interface ShareSheet {
  /** Opens the system share sheet. Dismissal by the user is not an error. */
  share: (content: ShareContent) => Promise<void>;
}
