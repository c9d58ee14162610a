import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_MEMBERS, type Member} from '../../domain/contract/member';
import {useMemberName} from '../language/useMemberName';
import {ROUTES} from '../routes/names';
import {Chip, ChipGroup} from './Chip';

interface Props {
  label: string;
  members: Member[];
  chosen: Member;
  onChoose(id: string): void;
}

export function MemberChips({label, members, chosen, onChoose}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nameOf = useMemberName();

  // Whoever is added from here is the one to book or log for.
  const beforeAdding = useRef<Member[]>(null);
  useEffect(() => {
    const added = members.find(({id}) =>
      beforeAdding.current?.every(known => known.id !== id),
    );
    if (added) {
      beforeAdding.current = null;
      onChoose(added.id);
    }
  }, [members, onChoose]);

  const add = () => {
    beforeAdding.current = members;
    navigation.navigate(ROUTES.MemberForm);
  };

  return (
    <ChipGroup role="radiogroup" aria-label={label}>
      {members.map(member => (
        <Chip
          key={member.id}
          role="radio"
          label={nameOf(member)}
          selected={member.id === chosen.id}
          onPress={() => onChoose(member.id)}
        />
      ))}
      {members.length < MAX_MEMBERS && (
        <Chip
          icon={Plus}
          label={t('family.addShort')}
          aria-label={t('family.add')}
          onPress={add}
        />
      )}
    </ChipGroup>
  );
}
