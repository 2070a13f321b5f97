import AppointmentScreen from "./AppointmentScreen.js";
import CalendarSyncScreen from "./CalendarSyncScreen.js";
import RequestsScreen from "./RequestsScreen.js";
import TimeOffScreen from "./TimeOffScreen.js";

export const scheduleScreens = {
  Appointment: AppointmentScreen,
  Requests: RequestsScreen,
  TimeOff: TimeOffScreen,
  CalendarSync: CalendarSyncScreen,
};
