/** A value that the system owns and can change at any time. */
export interface Signal<Value> {
  get(): Value;
  /** Returns the function that ends the subscription. */
  subscribe(onChange: () => void): () => void;
}

export interface Device {
  online: Signal<boolean>;
  dark: Signal<boolean>;
  /** The system's text size: 2 is 200%. */
  fontScale: Signal<number>;
  /** BCP 47, such as zh-Hant-TW. */
  languageTag: Signal<string>;
  /** Hands a `tel:` or web link to the system. Rejects when nothing can open it. */
  openLink(url: string): Promise<void>;
  /** Opens this app's page in the system's settings. */
  openSettings(): Promise<void>;
  copy(text: string): Promise<void>;
  share(text: string): Promise<void>;
  /** A light haptic tap. */
  tap(): void;
}
