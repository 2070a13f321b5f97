import JoinedSheet from "../screens/auth/JoinedSheet.js";
import BookingAlert from "../screens/presence/BookingAlert.js";
import CalendarWatcher from "../screens/schedule/CalendarWatcher.js";
import CardRecovery from "../screens/reader/CardRecovery.js";

/** What runs, or may appear, over any screen while a member is signed in. */
export default function BackgroundWork() {
  return (
    <>
      <JoinedSheet />
      <BookingAlert />
      <CalendarWatcher />
      <CardRecovery />
    </>
  );
}
