export interface Speaker {
  /** Interrupts any earlier speech. Resolves when `text` has been spoken or is interrupted. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}
