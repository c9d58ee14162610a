import {useWindowDimensions} from 'react-native';
import {useTheme} from '../styles/theme';

/** Whether to stack parts that fit side by side on a phone `width` wide at ordinary type. */
export function useStacked(width: number) {
  const {largeType, fontScale} = useTheme();
  return useWindowDimensions().width < width * fontScale || largeType;
}
