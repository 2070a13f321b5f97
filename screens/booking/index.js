import EditAppointmentScreen from "./EditAppointmentScreen.js";
import NewAppointmentScreen from "./NewAppointmentScreen.js";
import RescheduleScreen from "./RescheduleScreen.js";

export const bookingScreens = {
  NewAppointment: NewAppointmentScreen,
  EditAppointment: EditAppointmentScreen,
  Reschedule: RescheduleScreen,
};
