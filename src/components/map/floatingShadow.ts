import type {Colors} from '../../styles/colors';

/** Lifts a card off the map, whose streets are much the same colour. */
export const floatingShadow = ({line, shadow}: Colors) =>
  `0 0 0 1px ${line}, 0 2px 10px ${shadow}`;
