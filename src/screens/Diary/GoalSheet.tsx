import {useTranslation} from 'react-i18next';
import {GOAL_ML, type Member} from '../../../domain/contract/member';
import {defaultGoalMl} from '../../../domain/water/goal';
import {Button} from '../../components/Button';
import {useSaveMember} from '../../network/members/useSaveMember';
import {AmountSheet} from './AmountSheet';

export function GoalSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const saving = useSaveMember(member.id);
  const save = (goalMl: number | null) =>
    saving.mutate({goalMl}, {onSuccess: onClose});

  return (
    <AmountSheet
      member={member}
      title={t('water.goal.title')}
      label={t('water.goal.label')}
      hint={t('water.goal.doctor')}
      confirmLabel={t('common.save')}
      range={GOAL_ML}
      initialMl={member.goalMl}
      busy={saving.isPending}
      error={saving.error}
      onConfirm={save}
      onClose={onClose}>
      {member.goalSetByHand && (
        <Button
          kind="tinted"
          label={t(
            member.weightKg ? 'water.goal.byWeight' : 'water.goal.usual',
            {ml: defaultGoalMl(member.weightKg)},
          )}
          onPress={() => save(null)}
        />
      )}
    </AmountSheet>
  );
}
