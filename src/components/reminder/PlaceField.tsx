import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {usePlaceWords} from '../../language/usePlaceWords';
import {PickerField} from '../TextField';
import {PlacePicker} from './PlacePicker';

interface Props {
  value: FacilitySummary | null;
  onChange(place: FacilitySummary | null): void;
}

export function PlaceField({value, onChange}: Props) {
  const {t} = useTranslation();
  const {spokenName} = usePlaceWords();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <PickerField
        label={t('reminders.place.label')}
        value={value ? spokenName(value) : t('reminders.place.none')}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
      />
      {choosing && (
        <PlacePicker
          chosenId={value?.id}
          onChoose={place => {
            onChange(place);
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
