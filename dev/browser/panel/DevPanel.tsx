import {useState} from 'react';
import {useSignal} from '../../../src/shared/services';
import {madeUpData, type MadeUpData} from '../devServer';
import {DeliveredNotifications} from './DeliveredNotifications';
import {PhoneControls} from './PhoneControls';
import {SimulatorControls} from './SimulatorControls';

function describe({sample, simulated}: MadeUpData) {
  if (sample) {
    return {
      short: 'Places and queues are made up',
      long: 'Every place, number, hour and queue here is made up. Calls are shown, never dialled.',
    };
  }
  return simulated
    ? {
        short: 'Queues and a few clinics are made up',
        long: 'The directory is real. Queues, slots, news, badges and the all-night clinics are made up: no booking reaches a clinic.',
      }
    : {
        short: 'Real directory',
        long: 'The directory is real, and the clinic simulator is off.',
      };
}

/** Beside the phone on a desktop; folded into a strip above the app on a narrow screen. */
export function DevPanel() {
  const [open, setOpen] = useState(false);
  const madeUp = useSignal(madeUpData);
  const warning = describe(madeUp);
  return (
    <>
      <button
        className="strip"
        aria-expanded={open}
        onClick={() => setOpen(!open)}>
        {warning.short} · Dev {open ? '▴' : '▾'}
      </button>
      <div className="controls">
        <h1>Zhenhao 診好找 · Dev</h1>
        <p className="warning">{warning.long}</p>
        <PhoneControls />
        {madeUp.simulated && <SimulatorControls />}
        <DeliveredNotifications />
      </div>
    </>
  );
}
