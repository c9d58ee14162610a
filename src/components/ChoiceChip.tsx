import {useState} from 'react';
import {Keyboard} from 'react-native';
import {Chip} from './Chip';
import {OptionSheet} from './OptionSheet';

interface Props<Value> {
  title: string;
  /** The first option, which turns the filter off. */
  anyLabel: string;
  /** On the chip while the filter is off; the title by default. */
  idleLabel?: string;
  values: readonly Value[];
  labelOf(value: Value): string;
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** A filter with a list of values behind it. */
export function ChoiceChip<Value extends string>({
  title,
  anyLabel,
  idleLabel = title,
  values,
  labelOf,
  value,
  onChange,
}: Props<Value>) {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Chip
        opensList
        selected={value !== undefined}
        label={value ? labelOf(value) : idleLabel}
        aria-label={`${title}: ${value ? labelOf(value) : anyLabel}`}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
      />
      {choosing && (
        <OptionSheet
          title={title}
          options={[
            {value: undefined, label: anyLabel},
            ...values.map(each => ({value: each, label: labelOf(each)})),
          ]}
          selected={value}
          onSelect={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
