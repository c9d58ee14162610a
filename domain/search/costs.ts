/** A match's cost is the sum of what applies. Lower ranks first; equal costs go by distance. */
export const COST = {
  wholeName: -20,
  majorHospital: -10,
  /** 龍潭診所 finds 龍潭眼科診所 before Longtan's other clinics; each character left out adds 1. */
  namedAfterItsPlace: -9,
  /** The start of a name, or a word for a type, specialty, place or street. */
  plain: 0,
  syllable: 2,
  englishNameWord: 2,
  unfinishedEnglishWord: 3,
  insideName: 3,
  unfinishedSyllable: 4,
  /** For each piece of a name that is not the whole query. */
  piece: 3,
  majorHospitalPiece: 2,
  nearlyFinishedWord: 5,
  /** Alone, 仁愛 is more likely a name than the district. */
  placeAlone: 6,
  strayCharacter: 6,
  startOfPhone: 6,
  unfinishedWord: 8,
  insidePhone: 9,
  pastedAddress: 9,
  generalPractice: 10,
  describedComplaint: 11,
  misspeltWord: 13,
  streetWithoutEnding: 14,
  /** Puts a whole name with a typo just after any close match of what was typed. */
  typo: 32,
  /** Added past the limit, so that it comes after every other match. */
  partTimeEmergencyRoom: 100,
  /** Anything dearer is no match. */
  limit: 44,
};
