export interface Haptics {
  signalKeyPress(): void;
  signalKeyError(): void;
}
