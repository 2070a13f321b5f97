/** The rows that both More and Settings show, for LinkGroup. */
export const OFFERS = [
  { screen: "Services", icon: "cut-outline", title: "Services" },
  { screen: "Packages", icon: "albums-outline", title: "Packages", needs: "manageBusiness" },
  { screen: "Coupons", icon: "pricetag-outline", title: "Coupons", needs: "manageBusiness" },
];

export const WAITLIST = { screen: "Waitlist", icon: "hourglass-outline", title: "Waitlist" };

export const rosterLink = (hasTeam) => ({
  screen: "Roster",
  icon: "today-outline",
  title: hasTeam ? "Team hours" : "Special hours",
  subtitle: hasTeam ? "Shifts and closed days" : "One-off hours and closed days",
});

export const THIS_PHONE = [
  { screen: "CalendarSync", icon: "calendar-outline", title: "Calendar sync" },
  { screen: "ReaderPairing", icon: "bluetooth-outline", title: "Card reader" },
];

export const HELP = [
  { screen: "DemoRequest", icon: "school-outline", title: "Request a demo" },
  { screen: "Feedback", icon: "chatbox-ellipses-outline", title: "Questions and feedback" },
];
