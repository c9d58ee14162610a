import {useRef, useState} from 'react';
import {Animated, View} from 'react-native';
import type {Favourite} from '../../../domain/contract/favourite';
import {pinnedIds} from '../../../domain/favourites';
import {RowsCard} from '../../components/Card';
import {useFavouriteChanges} from '../../network/favourites/useFavouriteChanges';
import {useServices} from '../../shared/services';
import {themedStyles} from '../../styles/theme';
import {DragHandle} from './DragHandle';
import {FavouriteRow} from './FavouriteRow';
import {MoveSheet} from './MoveSheet';

/** Where a row lands after travelling `distance`: it passes each neighbour at that one's middle. */
function landingPlace(heights: number[], from: number, distance: number) {
  const step = Math.sign(distance);
  let place = from;
  let left = Math.abs(distance);
  for (
    let next = heights[place + step];
    next && left > next / 2;
    next = heights[place + step]
  ) {
    left -= next;
    place += step;
  }
  return place;
}

/** The pinned favourites, which make way as one is dragged among them. */
export function PinnedList({pinned}: {pinned: Favourite[]}) {
  const styles = useStyles();
  const {device} = useServices();
  const {movePin} = useFavouriteChanges();
  const heightOf = useRef<Record<string, number>>({}).current;
  const [travel] = useState(() => new Animated.Value(0));
  const [drag, setDrag] = useState<{from: number; to: number} | null>(null);
  const [stepping, setStepping] = useState<Favourite | null>(null);

  const heights = () => pinned.map(({facilityId}) => heightOf[facilityId] ?? 0);

  const follow = (from: number, distance: number) => {
    travel.setValue(distance);
    const to = landingPlace(heights(), from, distance);
    if (to !== drag?.to) {
      device.tap();
      setDrag({from, to});
    }
  };

  const offsetOf = (index: number) => {
    if (
      !drag ||
      index < Math.min(drag.from, drag.to) ||
      index > Math.max(drag.from, drag.to)
    ) {
      return 0;
    }
    return index === drag.from
      ? travel
      : Math.sign(drag.from - index) * (heights()[drag.from] ?? 0);
  };

  return (
    <View>
      {pinned.map((favourite, index) => {
        const move = (to: number) =>
          to !== index && movePin(favourite.facilityId, to);
        const lifted = drag?.from === index;
        return (
          <Animated.View
            key={favourite.facilityId}
            style={[
              styles.slot,
              lifted && styles.onTop,
              {transform: [{translateY: offsetOf(index)}]},
            ]}
            onLayout={event => {
              heightOf[favourite.facilityId] = event.nativeEvent.layout.height;
            }}>
            <RowsCard style={lifted && styles.lifted}>
              <FavouriteRow
                favourite={favourite}
                handle={
                  pinned.length > 1 && (
                    <DragHandle
                      facility={favourite.facility}
                      index={index}
                      onTap={() => setStepping(favourite)}
                      onDrag={distance => follow(index, distance)}
                      onDrop={distance => {
                        move(landingPlace(heights(), index, distance));
                        setDrag(null);
                      }}
                    />
                  )
                }
              />
            </RowsCard>
          </Animated.View>
        );
      })}
      {stepping && (
        <MoveSheet
          facility={stepping.facility}
          pins={pinnedIds(pinned)}
          onClose={() => setStepping(null)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  slot: {paddingBottom: 8},
  onTop: {zIndex: 1},
  lifted: {boxShadow: `0 4px 16px -4px ${colors.scrim}`},
}));
