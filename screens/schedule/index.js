import AppointmentScreen from "./AppointmentScreen.js";
import CalendarSyncScreen from "./CalendarSyncScreen.js";
import RequestsScreen from "./RequestsScreen.js";
import TimeOffScreen from "./TimeOffScreen.js";
import ToMoveScreen from "./ToMoveScreen.js";

export const scheduleScreens = {
  Appointment: AppointmentScreen,
  Requests: RequestsScreen,
  TimeOff: TimeOffScreen,
  ToMove: ToMoveScreen,
  CalendarSync: CalendarSyncScreen,
};
