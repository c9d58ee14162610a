/** `askable`: the system would show its prompt. `denied`: only the settings can change it. */
export type PermissionStatus = 'granted' | 'askable' | 'denied';

export interface Permission {
  /** Never prompts. */
  checkPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
