import type {Address} from '../address';
import type {Listing, Place} from '../place';

export interface SkippedRow {
  file: string;
  /** Where to look, such as "line 12". */
  at: string;
  reason: string;
}

export interface Rows<Value> {
  file: string;
  rows: {at: string; value: Value}[];
  skipped: SkippedRow[];
  /** Every row's code in file order, skipped ones too; null where it could not be read. */
  codes: (string | null)[];
}

export type Week = Pick<
  Place,
  'id' | 'usualWeek' | 'usualWeekNote' | 'usualWeekDate'
>;

export type Position = Pick<Place, 'id' | 'lat' | 'lng'> & {
  address: Address | null;
};

export type Source =
  | ({format: 'records'} & Rows<Listing>)
  | ({format: 'list'; checksum: string} & Rows<Listing>)
  | ({format: 'sessions'} & Rows<Week>)
  | ({format: 'coordinates'} & Rows<Position>)
  | {
      format: 'receipt';
      file: string;
      downloadedOn: string;
      checksums: string[];
    };

export const ofFormat = <Format extends Source['format']>(
  sources: Source[],
  format: Format,
) =>
  sources.filter(
    (source): source is Extract<Source, {format: Format}> =>
      source.format === format,
  );
