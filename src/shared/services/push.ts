import type {Reminder} from '../../../domain/contract/reminder';
import {dotted} from '../../language/usePlaceWords';
import type {Permission} from './permission';

export interface PushService {
  register(deviceId: string): Promise<void>;
  /** Replaces whatever was scheduled for this reminder. Calls made together are planned together. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(reminderId: string): Promise<void>;
  /** Also cancels every alarm. */
  unregister(): Promise<void>;
}

/** The system's side of notifications: its permission, what it holds, and taps. */
export interface Notifications extends Permission {
  scheduledReminderIds(): Promise<string[]>;
  /** Also reports the tap that started the app. Returns the function that stops listening. */
  onOpened(listener: (reminderId: string) => void): () => void;
  /** Only on a system that rings late without a permission of its own. */
  exactAlarms?: {
    areAllowed(): Promise<boolean>;
    openSettings(): Promise<void>;
  };
}

export const notificationText = ({title, facility, note}: Reminder) => ({
  title,
  body: dotted(facility?.displayName, note),
});
