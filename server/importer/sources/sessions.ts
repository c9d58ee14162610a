import {calendarDate} from '../../../domain/contract/fields';
import {sessionBit} from '../../../domain/hours';
import {SESSIONS} from '../../../domain/taiwanTime';
import {readDate} from './cells';
import {collectRows, Skip} from './collectRows';
import type {Week} from './source';
import type {Cells, Table} from './table';

export const WEEK_COLUMN = '看診星期';
const DATE_COLUMN = '資料集更新時間';

/** Seven mornings from Monday, then the afternoons, then the evenings. N is open. */
function weekOf(letters: string): number {
  let week = 0;
  SESSIONS.forEach((session, row) => {
    for (let fromMonday = 0; fromMonday < 7; fromMonday++) {
      if (letters[row * 7 + fromMonday] === 'N') {
        week += sessionBit((fromMonday + 1) % 7, session);
      }
    }
  });
  return week;
}

function readRow(id: string, cell: Cells): Week | Skip {
  const letters = cell(WEEK_COLUMN)?.toUpperCase() ?? '';
  if (!/^[NY]{21}$/.test(letters)) {
    return new Skip(`${WEEK_COLUMN} is not 21 letters, each N or Y`);
  }
  const published = cell(DATE_COLUMN);
  const usualWeekDate = published ? readDate(published) : null;
  if (
    published !== undefined &&
    !calendarDate.safeParse(usualWeekDate).success
  ) {
    return new Skip(`${DATE_COLUMN} is not a date`);
  }
  const note = cell('看診備註') ?? '';
  return {
    id,
    usualWeek: weekOf(letters),
    usualWeekNote: /[\p{L}\p{N}]/u.test(note) ? note : null,
    usualWeekDate,
  };
}

/** The weekly sessions of every place. */
export const readSessions = (file: string, table: Table) =>
  collectRows(file, table.rows, readRow);
