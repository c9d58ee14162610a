import {nextTime, type Timing} from './times';

type Plannable = Timing & {id: string};

export interface Alarm<Item> {
  reminder: Item;
  time: Date;
  /** The reminder repeats, and the plan holds no later alarm for it. */
  lastPlanned: boolean;
}

type Turn<Item> = Omit<Alarm<Item>, 'lastPlanned'>;

function turnsOf<Item extends Plannable>(
  reminder: Item,
  after: Date,
  count: number,
): Turn<Item>[] {
  const time = count > 0 && nextTime(reminder, after);
  return time ? [{reminder, time}, ...turnsOf(reminder, time, count - 1)] : [];
}

const soonest = <Item extends Plannable>(turns: Turn<Item>[], count: number) =>
  turns
    .sort(
      (a, b) =>
        a.time.getTime() - b.time.getTime() ||
        (a.reminder.id < b.reminder.id ? -1 : 1),
    )
    .slice(0, count);

/** At most `limit` alarms: each reminder's next time first, then later repeats, soonest first. */
export function planAlarms<Item extends Plannable>(
  reminders: Item[],
  now: Date,
  limit: number,
): Alarm<Item>[] {
  const firsts = soonest(
    reminders.flatMap(reminder => turnsOf(reminder, now, 1)),
    limit,
  );
  const room = limit - firsts.length;
  const repeats = soonest(
    firsts.flatMap(({reminder, time}) => turnsOf(reminder, time, room)),
    room,
  );
  const turns = [...firsts, ...repeats];
  const lastTurns = new Map(turns.map(turn => [turn.reminder, turn]));
  return turns.map(turn => ({
    ...turn,
    lastPlanned:
      turn.reminder.repeatDays > 0 && lastTurns.get(turn.reminder) === turn,
  }));
}
