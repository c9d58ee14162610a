import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {Fault} from '../Fault';
import {Footer} from '../Screen';
import {SaveFailure} from './Failure';

interface Props {
  label?: string;
  /** Why the form was not sent, as the field at fault may be out of sight. */
  fault: string | false;
  error: unknown;
  busy: boolean;
  onSubmit(): void;
}

/** A form's Save button, below the reason that the last try failed. */
export function FormFooter({label, fault, error, busy, onSubmit}: Props) {
  const {t} = useTranslation();
  return (
    <Footer>
      {fault ? <Fault>{fault}</Fault> : <SaveFailure error={error} />}
      <Button
        label={label ?? t('common.save')}
        busy={busy}
        onPress={onSubmit}
      />
    </Footer>
  );
}
