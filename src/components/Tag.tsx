import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {AppText} from './AppText';

interface Props {
  label: string;
  tone?: Tone;
  outlined?: boolean;
}

export function Tag({label, tone = 'brand', outlined}: Props) {
  const {colors} = useTheme();
  const {ink, ground} = TONES[tone];
  return (
    <View
      style={[
        styles.tag,
        outlined
          ? {borderColor: colors[ink]}
          : {backgroundColor: colors[ground]},
      ]}>
      <AppText variant="caption" color={ink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
