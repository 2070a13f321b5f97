import {
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from "expo-calendar";

export const hasCalendar = true;

export const askForCalendar = async () => (await requestCalendarPermissions()).granted;

export const mayReadCalendar = async () => (await getCalendarPermissions()).granted;

// iOS marks the phone's user among the attendees. Android only says whose calendar it is.
async function wasDeclined(event, owner) {
  const isMe = ({ isCurrentUser, email }) => isCurrentUser || (owner && email === owner);
  return (await event.getAttendees()).some((attendee) => isMe(attendee) && attendee.status === "declined");
}

/** The events in [from, to), without their titles or anything else personal. */
export async function readCalendar([from, to]) {
  const calendars = await getCalendars(EntityTypes.EVENT);
  if (!calendars.length) return [];
  const owners = new Map(calendars.map(({ id, ownerAccount }) => [id, ownerAccount]));
  const events = await listEvents(calendars, new Date(from), new Date(to));
  return Promise.all(
    events.map(async (event) => {
      const { id, startDate, endDate, allDay, availability, status } = event;
      const declined = await wasDeclined(event, owners.get(event.calendarId));
      return { id, startDate, endDate, allDay, availability, status, declined };
    }),
  );
}
