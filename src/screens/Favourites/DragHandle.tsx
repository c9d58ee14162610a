import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {AppText} from '../../components/AppText';
import {Button, ButtonRow} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/Sheet';
import {usePlaceWords} from '../../language/usePlaceWords';

interface Props {
  facility: FacilitySummary;
  index: number;
  count: number;
  onDrag(distance: number): void;
  onDrop(distance: number): void;
  onMove(to: number): void;
}

/** Drag it to reorder. A tap offers "move up" and "move down", for screen readers and unsteady hands. */
export function DragHandle({
  facility,
  index,
  count,
  onDrag,
  onDrop,
  onMove,
}: Props) {
  const {t} = useTranslation();
  const name = usePlaceWords().spokenName(facility);
  const [stepping, setStepping] = useState(false);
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
    <>
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={styles.handle}>
          <IconButton
            icon={GripVertical}
            color="quiet"
            label={t('favourites.reorder', {name, place: index + 1})}
            onPress={() => setStepping(!dragged.current)}
          />
        </View>
      </GestureDetector>
      {stepping && (
        <Sheet title={name} onClose={() => setStepping(false)}>
          <AppText
            aria-live="polite"
            variant="figure"
            centred>{`${index + 1} / ${count}`}</AppText>
          <ButtonRow>
            <Button
              kind="tinted"
              icon={ArrowUp}
              label={t('favourites.moveUp')}
              disabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <Button
              kind="tinted"
              icon={ArrowDown}
              label={t('favourites.moveDown')}
              disabled={index === count - 1}
              onPress={() => onMove(index + 1)}
            />
          </ButtonRow>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({handle: {marginLeft: -12, marginRight: -6}});
