import {useIsFocused} from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Easing, ScrollView, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {NATIVE_DRIVER} from '../../styles/motion';
import {GUTTER, themedStyles, TOUCH, useTheme} from '../../styles/theme';
import {useReducedMotion} from './useReducedMotion';

/** About three characters a second. */
const POINTS_PER_SECOND = 42;
const READING_START_MS = 1500;

/** The pinned news, edge to edge at the top of the body. Paused, or under reduced motion, it stands still and whole. */
export function Ticker({lines}: {lines: string[]}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const [paused, setPaused] = useState(false);

  return (
    <View style={styles.ticker}>
      <View style={styles.icon}>
        <Icon icon={Megaphone} size={18} color="amber" />
      </View>
      {paused || reducedMotion ? (
        <AppText variant="note" color="amber" style={styles.still}>
          {lines.join('\n')}
        </AppText>
      ) : (
        <Marquee text={lines.join(' ｜ ').replace(/\s+/g, ' ')} />
      )}
      {!reducedMotion && (
        <IconButton
          icon={paused ? Play : Pause}
          color="amber"
          label={t(paused ? 'clinic.ticker.play' : 'clinic.ticker.pause')}
          style={styles.control}
          onPress={() => setPaused(!paused)}
        />
      )}
    </View>
  );
}

/** The text twice over, so that the end of one lap looks like the start of the next. */
function Marquee({text}: {text: string}) {
  const styles = useStyles();
  const {fontScale} = useTheme();
  const visible = useIsFocused();
  const [shift] = useState(() => new Animated.Value(0));
  const [room, setRoom] = useState(0);
  const [lap, setLap] = useState(0);

  useEffect(() => {
    if (!visible || lap === 0) {
      return;
    }
    const laps = Animated.loop(
      Animated.timing(shift, {
        ...NATIVE_DRIVER,
        toValue: -lap,
        duration: (1000 * lap) / (POINTS_PER_SECOND * fontScale),
        easing: Easing.linear,
        isInteraction: false,
      }),
    );
    const timer = setTimeout(() => laps.start(), READING_START_MS);
    return () => {
      clearTimeout(timer);
      laps.stop();
      shift.setValue(0);
    };
  }, [fontScale, lap, shift, visible]);

  const copy = (
    <View style={[styles.copy, {minWidth: room}]}>
      <AppText variant="note" color="amber">
        {text}
      </AppText>
    </View>
  );
  return (
    <View
      accessible
      role="marquee"
      aria-label={text}
      style={styles.window}
      onLayout={event => setRoom(event.nativeEvent.layout.width)}>
      <ScrollView
        aria-hidden
        horizontal
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}>
        <Animated.View
          style={[styles.strip, {transform: [{translateX: shift}]}]}
          onLayout={event => setLap(event.nativeEvent.layout.width / 2)}>
          {copy}
          {copy}
        </Animated.View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  ticker: {
    flexDirection: 'row',
    gap: 8,
    marginTop: -12,
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.amberTint,
  },
  icon: {height: TOUCH, justifyContent: 'center'},
  control: {marginLeft: -8, marginRight: -10},
  still: {flex: 1, alignSelf: 'center', paddingVertical: 12},
  window: {flex: 1},
  strip: {flexDirection: 'row', alignItems: 'center'},
  copy: {paddingRight: 56},
}));
