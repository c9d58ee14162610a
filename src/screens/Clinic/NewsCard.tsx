import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {NewsItem} from '../../../domain/contract/facility';
import {taiwanTime} from '../../../domain/taiwanTime';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useCalendarWords} from '../../language/useCalendarWords';
import {useNow} from '../../shared/hooks/useNow';

export function NewsCard({items}: {items: NewsItem[]}) {
  const {t} = useTranslation();
  const {day} = useCalendarWords();
  const today = taiwanTime(useNow()).date;
  return items.length === 0 ? null : (
    <Card>
      <AppText role="heading" variant="strong">
        {t('clinic.news')}
      </AppText>
      {items.map(({id, text, publishedAt}) => (
        <View key={id}>
          <AppText selectable>{text}</AppText>
          <AppText variant="note" color="quiet">
            {day(taiwanTime(publishedAt).date, today)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
