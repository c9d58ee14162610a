import {parseRequest} from '../../../domain/contract/parseRequest';
import {reminderDraft} from '../../../domain/contract/reminder';
import {notFound} from '../../../domain/refusals';
import {
  checkReminder,
  nextFireAt,
  soonestFirst,
  withoutStaleWallClock,
} from '../../../domain/reminders/rules';

export function reminderCalls(store) {
  const present = reminder => ({
    ...reminder,
    fireAt: nextFireAt(reminder, store.now()),
    facility: reminder.facilityId && store.summaryOf(reminder.facilityId),
  });

  function checkNotSomeoneElses(account, id) {
    if (store.othersThan(account).some(other => other.reminders.has(id))) {
      throw notFound('reminder');
    }
  }

  return {
    reminders: account =>
      [...account.reminders.values()].map(present).sort(soonestFirst),

    saveReminder(account, id, request) {
      const draft = parseRequest(reminderDraft, request);
      const facts = {
        saved: account.reminders.get(id),
        reminderCount: account.reminders.size,
        facilityExists: store.hasFacility(draft.facilityId),
        appointmentStatus: store
          .visitsOf(account)
          .find(visit => visit.id === draft.appointmentId)?.status,
      };
      checkReminder(draft, facts, store.now());
      checkNotSomeoneElses(account, id);
      account.reminders.set(id, {
        ...withoutStaleWallClock(draft, facts, store.now()),
        id,
        userId: account.profile.id,
      });
      return present(account.reminders.get(id));
    },

    deleteReminder(account, id) {
      checkNotSomeoneElses(account, id);
      account.reminders.delete(id);
    },
  };
}
