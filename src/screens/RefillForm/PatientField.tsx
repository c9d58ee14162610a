import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipGroup} from '../../components/Chip';
import {TextField} from '../../components/TextField';
import {useMembers} from '../../network/members/useMembers';

interface Props {
  name: string;
  error?: string;
  onChange(name: string): void;
}

/** Takes any name. A family member's is a tap away. */
export function PatientField({name, error, onChange}: Props) {
  const {t} = useTranslation();
  const family = useMembers().data?.filter(({isSelf}) => !isSelf) ?? [];
  const [picks, setPicks] = useState(0);
  return (
    <View>
      <TextField
        key={picks}
        label={t('reminders.refill.patient')}
        placeholder={family.length === 0 ? t('family.namePrompt') : undefined}
        defaultValue={name}
        error={error}
        onChangeText={onChange}
      />
      {family.length > 0 && (
        <View style={styles.family}>
          <ChipGroup role="radiogroup" aria-label={t('family.title')}>
            {family.map(member => (
              <Chip
                key={member.id}
                role="radio"
                label={member.name}
                selected={member.name === name}
                onPress={() => {
                  onChange(member.name);
                  setPicks(picks + 1);
                }}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({family: {marginTop: 4}});
