import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Milk from 'lucide-react-native/icons/milk';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import type {Member} from '../../../domain/contract/member';
import {ENTRY_ML} from '../../../domain/contract/water';
import {percentOfGoal, type WaterDay} from '../../../domain/water/progress';
import {AppText} from '../../components/AppText';
import {Button, ButtonRow, TextButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ProgressRing} from '../../components/ProgressRing';
import {Touchable} from '../../components/Touchable';
import {useLogWater} from '../../network/water/useLogWater';
import {useTheme} from '../../styles/theme';
import {AmountSheet} from './AmountSheet';
import {GoalSheet} from './GoalSheet';

const QUICK_AMOUNTS = [
  [150, Coffee],
  [250, GlassWater],
  [500, Milk],
] as const;

export function TodayCard({member, day}: {member: Member; day: WaterDay}) {
  const {t} = useTranslation();
  const {largeType} = useTheme();
  const {log, undo} = useLogWater();
  const [sheet, setSheet] = useState<'amount' | 'goal' | null>(null);
  const close = () => setSheet(null);

  const {goalMl} = member;
  const {
    totalMl,
    entries: [latest],
  } = day;
  const percent = percentOfGoal(totalMl, goalMl);
  const side = totalMl < goalMl ? 'under' : 'over';

  const add = (ml: number) => {
    log(member.id, ml);
    AccessibilityInfo.announceForAccessibility(t('water.added', {ml}));
    close();
  };

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('water.goal.edit', {total: totalMl, goal: goalMl})}
        style={styles.ring}
        onPress={() => setSheet('goal')}>
        <ProgressRing
          percent={percent}
          size={largeType ? 244 : 180}
          thickness={15}>
          <Icon icon={Droplet} color="accent" fill="accent" />
          <AppText variant="display">{totalMl}</AppText>
          <View style={styles.goal}>
            <AppText variant="note" color="quiet" maxScale={1.7}>
              {t('water.ofGoal', {ml: goalMl})}
            </AppText>
            <Icon icon={Pencil} size={14} color="quiet" />
          </View>
        </ProgressRing>
      </Touchable>
      <AppText variant="note" color="quiet" centred>
        {t(`water.${totalMl === goalMl ? 'level' : side}`, {
          percent,
          ml: Math.abs(goalMl - totalMl),
        })}
      </AppText>
      <ButtonRow>
        {QUICK_AMOUNTS.map(([ml, icon]) => (
          <Button
            key={ml}
            kind="tinted"
            icon={icon}
            label={`+${ml}`}
            aria-label={t('water.add', {ml})}
            style={styles.quick}
            onPress={() => add(ml)}
          />
        ))}
      </ButtonRow>
      <View style={styles.more}>
        <TextButton
          icon={Undo}
          label={t('water.undoLast')}
          color={latest ? 'brand' : 'quiet'}
          disabled={!latest}
          onPress={() => latest && undo(latest.id)}
        />
        <TextButton
          label={t('water.custom.title')}
          onPress={() => setSheet('amount')}
        />
      </View>
      {sheet === 'amount' && (
        <AmountSheet
          member={member}
          title={t('water.custom.title')}
          label={t('water.custom.label')}
          confirmLabel={t('water.custom.confirm')}
          range={ENTRY_ML}
          onConfirm={add}
          onClose={close}
        />
      )}
      {sheet === 'goal' && <GoalSheet member={member} onClose={close} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 18, paddingBottom: 4},
  ring: {alignSelf: 'center'},
  goal: {flexDirection: 'row', alignItems: 'center', gap: 4},
  quick: {minHeight: 54, paddingHorizontal: 2, gap: 5},
  more: {
    marginTop: -8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
