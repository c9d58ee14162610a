import type {SyntheticEvent} from 'react';
import {createPortal} from 'react-dom';
import {localTime} from '../../../domain/localTime';
import {instantOf} from '../../../domain/reminders/times';
import type {DateTimePickerProps} from '../../../src/shared/services/dateTimePicker';
import './reminders.css';

const showModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

export function DateTimePicker(props: DateTimePickerProps) {
  const shown = localTime(props.value);
  const part = props.mode === 'date' ? 'date' : 'clock';
  const confirm = (event: SyntheticEvent<HTMLFormElement>) => {
    event.preventDefault();
    const picked = new FormData(event.currentTarget).get(part);
    props.onConfirm(instantOf({...shown, [part]: picked}));
  };

  return (
    props.open &&
    createPortal(
      <dialog
        ref={showModal}
        className="picker"
        lang={props.languageTag}
        aria-label={props.title}
        onCancel={props.onCancel}>
        <form onSubmit={confirm}>
          <h2>{props.title}</h2>
          <input
            required
            type={props.mode}
            name={part}
            aria-label={props.title}
            defaultValue={shown[part]}
            min={props.minimum ? localTime(props.minimum).date : '2000-01-01'}
            max="2199-12-31"
          />
          <button>{props.confirmLabel}</button>
          <button type="button" onClick={props.onCancel}>
            {props.cancelLabel}
          </button>
        </form>
      </dialog>,
      document.body,
    )
  );
}
