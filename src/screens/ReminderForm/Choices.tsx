import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip, ChipGroup} from '../../components/Chip';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  labelOf(value: Value): string;
  chosen: Value;
  onChoose(value: Value): void;
}

export const Choices = <Value extends string>({
  label,
  values,
  labelOf,
  chosen,
  onChoose,
}: Props<Value>) => (
  <View>
    <AppText variant="label">{label}</AppText>
    <ChipGroup role="radiogroup" aria-label={label}>
      {values.map(value => (
        <Chip
          key={value}
          role="radio"
          label={labelOf(value)}
          selected={value === chosen}
          onPress={() => onChoose(value)}
        />
      ))}
    </ChipGroup>
  </View>
);
