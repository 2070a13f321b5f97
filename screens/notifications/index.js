import NotificationChoicesScreen from "./NotificationChoicesScreen.js";
import NotificationsScreen from "./NotificationsScreen.js";

export const notificationScreens = {
  Notifications: NotificationsScreen,
  NotificationChoices: NotificationChoicesScreen,
};
