import { requestCalendarPermissions } from "expo-calendar";

export const hasCalendar = true;

export const askForCalendar = async () => (await requestCalendarPermissions()).granted;
