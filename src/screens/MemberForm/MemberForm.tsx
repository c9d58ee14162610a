import Trash from 'lucide-react-native/icons/trash';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {
  MAX_MEMBER_NAME_LENGTH,
  WEIGHT_KG,
  type Member,
} from '../../../domain/contract/member';
import {parseWeightKg} from '../../../domain/typedNumber';
import {defaultGoalMl} from '../../../domain/water/goal';
import {TextButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Body} from '../../components/Screen';
import {FormFooter} from '../../components/states/FormFooter';
import {TextField} from '../../components/TextField';
import {useTextFault} from '../../language/useTextFault';
import {useDeleteMember} from '../../network/members/useDeleteMember';
import {useSaveMember} from '../../network/members/useSaveMember';
import {useDiscardGuard} from '../../shared/hooks/useDiscardGuard';
import {useConfirm} from '../../shared/messages/questions';

interface Props {
  /** Whom to edit. Without it, the form adds a member. */
  id?: string;
  /** Absent also once another phone has deleted them. */
  member?: Member;
}

export function MemberForm({id, member}: Props) {
  const {t} = useTranslation();
  const faultOf = useTextFault();
  const confirm = useConfirm();
  const saving = useSaveMember(id);
  const deleting = useDeleteMember();

  const [initial] = useState({
    name: member?.name ?? '',
    weight: String(member?.weightKg ?? ''),
  });
  const [name, setName] = useState(initial.name);
  const [weight, setWeight] = useState(initial.weight);
  const [tried, setTried] = useState(false);
  const weightInput = useRef<TextInput>(null);
  const leave = useDiscardGuard(
    name !== initial.name || weight !== initial.weight,
  );

  const weightKg = parseWeightKg(weight);
  const weightValid =
    weightKg === null
      ? weight.trim() === ''
      : weightKg >= WEIGHT_KG.min && weightKg <= WEIGHT_KG.max;
  const goalHint =
    weightKg === null
      ? t('family.weightUse')
      : t('family.goalFollows', {ml: defaultGoalMl(weightKg)});
  const nameFault = faultOf(
    name,
    MAX_MEMBER_NAME_LENGTH,
    t('family.nameMissing'),
  );
  const valid = !nameFault && weightValid;

  const save = () => {
    setTried(true);
    if (valid) {
      saving.mutate({name: name.trim(), weightKg}, {onSuccess: leave});
    }
  };

  const remove = async (memberId: string) => {
    if (
      await confirm({
        title: t('family.removeQuestion', {name: initial.name}),
        message: t('family.removeMessage'),
        confirmLabel: t('common.delete'),
      })
    ) {
      deleting.mutate(memberId, {onSuccess: leave});
    }
  };

  return (
    <>
      <Body>
        <Card>
          {!member?.isSelf && (
            <TextField
              label={t('family.name')}
              placeholder={t('family.namePrompt')}
              autoFocus={!member}
              defaultValue={name}
              error={tried ? nameFault : undefined}
              returnKeyType="next"
              onChangeText={setName}
              onSubmitEditing={() => weightInput.current?.focus()}
            />
          )}
          <TextField
            ref={weightInput}
            label={t('family.weight')}
            unit="kg"
            inputMode="decimal"
            defaultValue={weight}
            hint={
              member?.goalSetByHand
                ? t('family.goalKept', {ml: member.goalMl})
                : goalHint
            }
            error={
              tried && !weightValid
                ? t('family.weightFault', WEIGHT_KG)
                : undefined
            }
            onChangeText={setWeight}
            onSubmitEditing={save}
          />
        </Card>
        {member && !member.isSelf && (
          <TextButton
            icon={Trash}
            color="danger"
            label={t('family.remove')}
            disabled={deleting.isPending}
            onPress={() => remove(member.id)}
          />
        )}
      </Body>
      <FormFooter
        fault={tried && !valid && t('common.hasFaults')}
        error={saving.error ?? deleting.error}
        busy={saving.isPending || deleting.isPending}
        onSubmit={save}
      />
    </>
  );
}
