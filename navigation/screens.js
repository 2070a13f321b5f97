import { analyticsScreens } from "../screens/analytics/index.js";
import { attentionScreens } from "../screens/attention/index.js";
import { bookingScreens } from "../screens/booking/index.js";
import { checkoutScreens } from "../screens/checkout/index.js";
import { clientScreens } from "../screens/clients/index.js";
import { findTimeScreens } from "../screens/findTime/index.js";
import { inventoryScreens } from "../screens/inventory/index.js";
import { marketingScreens } from "../screens/marketing/index.js";
import { messageScreens } from "../screens/messages/index.js";
import { movingScreens } from "../screens/moving/index.js";
import { notificationScreens } from "../screens/notifications/index.js";
import { presenceScreens } from "../screens/presence/index.js";
import { roomScreens } from "../screens/rooms/index.js";
import { rosterScreens } from "../screens/roster/index.js";
import { salesScreens } from "../screens/sales/index.js";
import { scheduleScreens } from "../screens/schedule/index.js";
import { readerScreens } from "../screens/reader/index.js";
import { settingsScreens } from "../screens/settings/index.js";

/** Every screen above the bottom bar, by route name. Params are strings, since they live in the web address. */
export const stackScreens = {
  ...attentionScreens,
  ...clientScreens,
  ...messageScreens,
  ...scheduleScreens,
  ...bookingScreens,
  ...findTimeScreens,
  ...rosterScreens,
  ...roomScreens,
  ...checkoutScreens,
  ...salesScreens,
  ...readerScreens,
  ...settingsScreens,
  ...notificationScreens,
  ...inventoryScreens,
  ...analyticsScreens,
  ...marketingScreens,
  ...presenceScreens,
  ...movingScreens,
};
