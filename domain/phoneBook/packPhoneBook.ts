import type {FacilitySummary} from '../contract/facility';
import type {RegionCode} from '../regions';

export const packPhoneBook = (region: RegionCode, facilities: FacilitySummary[]) =>
  JSON.stringify({region, facilities});
