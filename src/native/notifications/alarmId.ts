import type {Alarm} from '../../../domain/reminders/planAlarms';

/** The same alarm always has the same id, so setting it again replaces it. */
export const alarmId = ({reminder, time, lastPlanned}: Alarm<{id: string}>) =>
  `${reminder.id}@${time.getTime()}${lastPlanned ? '+' : ''}`;

export const reminderIdOf = (id: string) => id.replace(/@.*/, '');
