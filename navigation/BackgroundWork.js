import { ErrorBoundary } from "react-error-boundary";

import JoinedSheet from "../screens/auth/JoinedSheet.js";
import ErasureWatcher from "../screens/clients/ErasureWatcher.js";
import BookingAlert from "../screens/presence/BookingAlert.js";
import ArrivalAlert from "../screens/schedule/ArrivalAlert.js";
import CalendarWatcher from "../screens/schedule/CalendarWatcher.js";
import CardRecovery from "../screens/reader/CardRecovery.js";

const WORKERS = { JoinedSheet, BookingAlert, ArrivalAlert, CalendarWatcher, CardRecovery, ErasureWatcher };

/** What runs, or may appear, over any screen while a member is signed in. A bug in one stops only that one. */
export default function BackgroundWork() {
  return Object.entries(WORKERS).map(([name, Worker]) => (
    <ErrorBoundary key={name} fallback={null}>
      <Worker />
    </ErrorBoundary>
  ));
}
