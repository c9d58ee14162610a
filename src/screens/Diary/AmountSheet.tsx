import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../../domain/contract/member';
import {parseMl} from '../../../domain/typedNumber';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {SaveFailure} from '../../components/states/Failure';
import {TextField} from '../../components/TextField';
import {dotted} from '../../language/usePlaceWords';

interface Props {
  member: Member;
  title: string;
  label: string;
  hint?: string;
  confirmLabel: string;
  range: {min: number; max: number};
  initialMl?: number;
  busy?: boolean;
  /** Why the last save failed. */
  error?: unknown;
  onConfirm(ml: number): void;
  onClose(): void;
  children?: ReactNode;
}

/** Asks for a number of millilitres, and says for whom. */
export function AmountSheet({
  member,
  title,
  label,
  hint,
  confirmLabel,
  range,
  initialMl,
  busy,
  error,
  onConfirm,
  onClose,
  children,
}: Props) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState(String(initialMl ?? ''));
  const [tried, setTried] = useState(false);
  const ml = parseMl(typed);
  const valid = ml !== null && ml >= range.min && ml <= range.max;
  const confirm = () => (valid ? onConfirm(ml) : setTried(true));

  return (
    <Sheet
      title={dotted(!member.isSelf && member.name, title)}
      onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        unit="ml"
        label={label}
        hint={hint}
        defaultValue={typed}
        error={tried && !valid ? t('water.outOfRange', range) : undefined}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
      />
      <SaveFailure error={error} />
      <Button label={confirmLabel} busy={busy} onPress={confirm} />
      {children}
    </Sheet>
  );
}
