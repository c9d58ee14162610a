import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Divider} from './Card';
import {Icon} from './Icon';
import {Sheet, type SheetProps} from './Sheet';
import {Touchable} from './Touchable';

interface OptionRowProps {
  label: string;
  selected: boolean;
  onPress(): void;
  /** Follows the label, as a tag does. */
  children?: ReactNode;
}

export const OptionRow = ({
  label,
  selected,
  onPress,
  children,
}: OptionRowProps) => (
  <Touchable
    role="radio"
    aria-checked={selected}
    style={styles.row}
    onPress={onPress}>
    <View style={styles.words}>
      <AppText
        variant={selected ? 'strong' : 'body'}
        color={selected ? 'brand' : 'text'}>
        {label}
      </AppText>
      {children}
    </View>
    {selected && <Icon icon={Check} />}
  </Touchable>
);

interface Props<Value> extends Omit<SheetProps, 'children'> {
  options: {value: Value; label: string}[];
  selected: Value;
  onSelect(value: Value): void;
}

/** Picks one of a list, and closes. */
export function OptionSheet<Value>({
  options,
  selected,
  onSelect,
  ...sheet
}: Props<Value>) {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map(({value, label}) => (
          <View key={String(value)}>
            <Divider />
            <OptionRow
              label={label}
              selected={value === selected}
              onPress={() => {
                onSelect(value);
                sheet.onClose();
              }}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
});
