import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {RefreshControl, ScrollView, View} from 'react-native';
import {ReminderOffer} from '../../components/ReminderOffer';
import {Screen} from '../../components/Screen';
import {usePullToRefresh} from '../../shared/hooks/usePullToRefresh';
import {GUTTER, themedStyles} from '../../styles/theme';
import {AppointmentsSection} from './AppointmentsSection';
import {FeaturedSection} from './FeaturedSection';
import {Masthead} from './Masthead';
import {NearbySection} from './NearbySection';
import {ResumeCard} from './ResumeCard';
import {useRefreshHome} from './useRefreshHome';
import {WaterCard} from './WaterCard';

/** Each card reads its own data, so it loads, fails and renders on its own. */
export function HomeScreen() {
  const styles = useStyles();
  const pull = usePullToRefresh(useRefreshHome());
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);

  return (
    <Screen>
      <Masthead />
      <ScrollView
        ref={scroller}
        refreshControl={<RefreshControl {...pull} />}
        contentContainerStyle={styles.cards}>
        <View style={styles.mastheadFoot} />
        <WaterCard />
        <ResumeCard />
        <NearbySection />
        <AppointmentsSection />
        <ReminderOffer />
        <FeaturedSection />
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(({colors}) => ({
  cards: {gap: 10, paddingHorizontal: GUTTER, paddingBottom: 20},
  mastheadFoot: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 34,
    backgroundColor: colors.masthead,
  },
}));
