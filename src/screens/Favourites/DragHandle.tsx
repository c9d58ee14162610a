import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {IconButton} from '../../components/IconButton';
import {usePlaceWords} from '../../language/usePlaceWords';

interface Props {
  facility: FacilitySummary;
  index: number;
  onDrag(distance: number): void;
  onDrop(distance: number): void;
  onTap(): void;
}

export function DragHandle({facility, index, onDrag, onDrop, onTap}: Props) {
  const {t} = useTranslation();
  const name = usePlaceWords().spokenName(facility);

  const dragged = useRef(false);

  const pan = usePanGesture({
    disableReanimated: true,
    // Sooner than the list's own scrolling begins.
    minDistance: 5,
    onBegin: () => {
      dragged.current = false;
    },
    onUpdate: event => {
      dragged.current = true;
      onDrag(event.translationY);
    },
    onDeactivate: event => onDrop(event.canceled ? 0 : event.translationY),
  });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <IconButton
          icon={GripVertical}
          color="quiet"
          label={t('favourites.reorder', {name, place: index + 1})}
          onPress={() => !dragged.current && onTap()}
        />
      </View>
    </GestureDetector>
  );
}
