import {format} from 'date-fns/format';
import {createPortal} from 'react-dom';
import type {Reminder} from '../../../domain/contract/reminder';
import {useSignal} from '../../../src/shared/services';
import {notificationText} from '../../../src/shared/services/push';
import {phoneSettings} from '../phoneSettings';
import {memoryPush} from '../standIns/push';
import '../standIns/reminders.css';

function NotificationBanner({reminder}: {reminder: Reminder}) {
  const {title, body} = notificationText(reminder);
  return createPortal(
    <section className="notification" aria-label="Notification">
      <button onClick={() => memoryPush.tap(reminder.id)}>
        <span>
          <strong>{title}</strong> {body}
        </span>
      </button>
      <button
        aria-label="Dismiss"
        onClick={() => memoryPush.dismiss(reminder.id)}>
        ×
      </button>
    </section>,
    document.body,
  );
}

/** The pretend phone's alarms and its tray. The newest notification also shows over the app. */
export function DeliveredNotifications() {
  const allowed = useSignal(phoneSettings).notifications === 'granted';
  const registered = useSignal(memoryPush.deviceId) !== null;
  const tray = useSignal(memoryPush.tray);
  const [next] = useSignal(memoryPush.pending)
    .filter(({time}) => time)
    .sort((a, b) => Number(a.time) - Number(b.time));

  return (
    <section>
      <h2>Notifications</h2>
      {!allowed && <p>Allow notifications above to see reminders ring.</p>}
      {next?.time ? (
        <>
          <p>
            Next: {next.reminder.title}, {format(next.time, 'EEE d MMM HH:mm')}
          </p>
          <button
            disabled={!allowed}
            onClick={() => memoryPush.ring(next.reminder)}>
            Ring it now
          </button>
        </>
      ) : (
        <p>{registered ? 'No alarm is set.' : 'Nobody is signed in.'}</p>
      )}
      {allowed &&
        tray.map(({id, title}) => (
          <button key={id} onClick={() => memoryPush.tap(id)}>
            Open “{title}”
          </button>
        ))}
      {allowed && tray[0] && <NotificationBanner reminder={tray[0]} />}
    </section>
  );
}
