import { notificationsOf, unreadNotificationCount } from "../domain/notifications/queries.js";
import { useMe } from "./useBusiness.js";
import { useQuery } from "./useRecords.js";

export const useNotifications = () => useQuery(notificationsOf, useMe()?.id);

/** The number on the bell. */
export const useUnreadNotifications = () => useQuery(unreadNotificationCount, useMe()?.id);
