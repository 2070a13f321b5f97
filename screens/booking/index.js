import NewAppointmentScreen from "./NewAppointmentScreen.js";
import RescheduleScreen from "./RescheduleScreen.js";

export const bookingScreens = { NewAppointment: NewAppointmentScreen, Reschedule: RescheduleScreen };
