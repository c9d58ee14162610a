import {KINDS, type Kind, type Listing} from '../place';
import {readDate, restoreDigits} from './cells';
import {collectRows, otherKind, Skip} from './collectRows';
import {EMERGENCY_SERVICE, readListing} from './listing';
import {requireColumns, type Cells, type Table} from './table';

const KIND_BY_CONTRACT = new Map<string, Kind>([
  ['1', KINDS.medicalCentre],
  ['2', KINDS.regional],
  ['3', KINDS.district],
  ['4', KINDS.clinic],
  ['5', KINDS.pharmacy],
]);

const END_DATE = '終止合約或歇業日期';

/** Some large hospitals' emergency rooms show only in a grade, which the lists lack. */
function emergencyRoomOf({hospitalLevel}: Kind, services?: string) {
  const isListed = services?.includes(EMERGENCY_SERVICE);
  const isLarge =
    hospitalLevel === 'medicalCentre' || hospitalLevel === 'regional';
  return isLarge && !isListed ? undefined : isListed;
}

function readRow(id: string, cell: Cells, today: string): Listing | Skip {
  const contract = restoreDigits(cell('特約類別') ?? '');
  const kind = KIND_BY_CONTRACT.get(contract);
  if (!kind) {
    return otherKind(contract && `特約類別 ${contract}`);
  }
  const end = cell(END_DATE);
  const endDate = end ? readDate(end) : undefined;
  if (endDate === null) {
    return new Skip(`${END_DATE} is not a date`);
  }
  const phone = cell('電話');
  const listing = readListing(id, kind, {
    name: cell('醫事機構名稱'),
    address: cell('地址'),
    phone: phone && restoreDigits(phone),
    specialties: cell('診療科別'),
    services: cell('服務項目'),
    hasEmergencyRoom: emergencyRoomOf(kind, cell('服務項目')),
    category: cell('醫事機構種類'),
  });
  // Most end dates are those of a running contract, and lie ahead.
  return listing instanceof Skip || !endDate
    ? listing
    : {...listing, closed: endDate < today};
}

/** One of the five published lists of hospitals, clinics and pharmacies. */
export function readList(file: string, table: Table, today: string) {
  requireColumns(table, ['醫事機構名稱', '地址', '特約類別']);
  return collectRows(file, table.rows, (id, cell) => readRow(id, cell, today));
}
