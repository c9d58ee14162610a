import Star from 'lucide-react-native/icons/star';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useServices} from '../../shared/services';
import {themedStyles} from '../../styles/theme';
import type {Stop} from './entries';

export const INDEX_WIDTH = 32;
const BUBBLE = 64;
const MARGIN = 8;
const LETTER_HEIGHT = {least: 13, most: 22};

interface Props {
  stops: Stop[];
  onPick(position: number): void;
}

/** Tap or drag to a letter. A screen reader adjusts it by swiping up and down, as in the phone's own contacts. */
export function SideIndex({stops, onPick}: Props) {
  const {t} = useTranslation();
  const {device} = useServices();
  const styles = useStyles();
  const [room, setRoom] = useState(0);
  const [current, setCurrent] = useState(0);
  const [dragging, setDragging] = useState(false);
  const underFinger = useRef<number>(null);

  const step = Math.min(
    LETTER_HEIGHT.most,
    Math.max(room - 2 * MARGIN, 1) / stops.length,
  );
  const top = (room - step * stops.length) / 2;
  const middleOf = (index: number) => top + (index + 0.5) * step;
  // A short screen shows only some letters; a drag still passes through them all.
  const shownEvery = Math.ceil(LETTER_HEIGHT.least / step);
  const within = (index: number) =>
    Math.max(0, Math.min(stops.length - 1, index));

  function pick(index: number) {
    setCurrent(index);
    device.tap();
    onPick(stops[index]!.position);
  }

  function follow({y}: {y: number}) {
    const index = within(Math.floor((y - top) / step));
    if (index !== underFinger.current) {
      underFinger.current = index;
      pick(index);
    }
  }

  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin(event) {
      Keyboard.dismiss();
      setDragging(true);
      follow(event);
    },
    onUpdate: follow,
    onFinalize() {
      underFinger.current = null;
      setDragging(false);
    },
  });

  const letter = stops[current]?.letter;
  return (
    <>
      <GestureDetector gesture={pan}>
        <View
          accessible
          // iOS gives `role="slider"` no adjustable trait.
          accessibilityRole="adjustable"
          aria-label={t('phoneBook.index')}
          aria-valuemin={0}
          aria-valuemax={stops.length - 1}
          aria-valuenow={current}
          aria-valuetext={letter ?? t('phoneBook.top')}
          accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
          onAccessibilityAction={({nativeEvent}) =>
            pick(
              within(
                current + (nativeEvent.actionName === 'increment' ? 1 : -1),
              ),
            )
          }
          collapsable={false}
          style={styles.index}
          onLayout={event => setRoom(event.nativeEvent.layout.height)}>
          {dragging && (
            <View style={[styles.track, {top: top - 4, bottom: top - 4}]} />
          )}
          {stops.map(
            (stop, index) =>
              index % shownEvery === 0 && (
                <View
                  key={stop.letter}
                  aria-hidden
                  style={[
                    styles.stop,
                    {top: middleOf(index) - LETTER_HEIGHT.most / 2},
                  ]}>
                  {stop.letter ? (
                    <AppText variant="caption" color="brand" maxScale={1}>
                      {stop.letter}
                    </AppText>
                  ) : (
                    <Icon icon={Star} size={10} fill="brand" />
                  )}
                </View>
              ),
          )}
        </View>
      </GestureDetector>
      {dragging && (
        <View
          aria-hidden
          style={[
            styles.bubble,
            {
              top: Math.max(
                0,
                Math.min(room - BUBBLE, middleOf(current) - BUBBLE / 2),
              ),
            },
          ]}>
          {letter ? (
            <AppText variant="figure" color="onBrand" maxScale={1.5}>
              {letter}
            </AppText>
          ) : (
            <Icon icon={Star} color="onBrand" fill="onBrand" />
          )}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({colors}) => ({
  index: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    zIndex: 1,
    width: INDEX_WIDTH,
  },
  track: {
    position: 'absolute',
    left: 6,
    right: 2,
    borderRadius: 12,
    backgroundColor: colors.tint,
  },
  stop: {
    position: 'absolute',
    left: 6,
    right: 2,
    height: LETTER_HEIGHT.most,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    position: 'absolute',
    // Clear of the thumb.
    right: INDEX_WIDTH + 52,
    zIndex: 1,
    width: BUBBLE,
    height: BUBBLE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUBBLE / 2,
    backgroundColor: colors.brand,
    boxShadow: `0 4px 12px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
