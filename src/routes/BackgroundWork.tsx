import {useProfileSync} from '../network/account/useProfileSync';
import {useAppointmentPolling} from '../network/appointments/useAppointmentPolling';
import {useReminderUpkeep} from '../network/reminders/useReminderUpkeep';
import {useWaterSync} from '../network/water/useWaterSync';
import {usePhoneBookUpkeep} from '../network/phoneBook/usePhoneBookUpkeep';
import {useSessionExpiry} from './useSessionExpiry';

/** What goes on whichever screen is open. It sits with the tabs, which are always at the foot of the stack. */
export function BackgroundWork() {
  useSessionExpiry();
  useProfileSync();
  useWaterSync();
  useAppointmentPolling();
  useReminderUpkeep();
  usePhoneBookUpkeep();
  return null;
}
