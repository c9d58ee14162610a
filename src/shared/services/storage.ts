/** The part of AsyncStorage that the app uses. Android cannot read a value over about 2 MB. */
export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface StoredSession {
  token: string;
  /** Whose token it is, as a failed write can leave someone else's profile on the device. */
  userId: string;
}

/** Holds the session token, which is kept nowhere else. */
export interface TokenStore {
  read(): Promise<StoredSession | null>;
  write(session: StoredSession): Promise<void>;
  clear(): Promise<void>;
}
