// A browser has no personal calendar.
export const hasCalendar = false;

export const askForCalendar = async () => false;

export const mayReadCalendar = async () => false;

export const readCalendar = async () => [];
