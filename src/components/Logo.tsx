import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {LIGHT} from '../styles/colors';

/** The app's icon, the same in light and dark. */
export const Logo = ({size}: {size: number}) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 84 84">
      <Rect width={84} height={84} rx={19} fill={LIGHT.accent} />
      <Path
        d="M42 13a23 23 0 0 0-23 23c0 15 16 30 23 36 7-6 23-21 23-36a23 23 0 0 0-23-23z"
        fill={LIGHT.card}
      />
      <Path
        d="M42 27v18M33 36h18"
        stroke={LIGHT.brand}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </Svg>
  </View>
);
