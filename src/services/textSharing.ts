export interface TextSharing {
  readonly copyText: (text: string) => Promise<void>;
  /** Opens the share sheet. Null in a browser that has none. Cancelling is not an error. */
  readonly shareText: ((text: string) => Promise<void>) | null;
}
