/** The pill for each state of a campaign, or of one email or text. */
export const SEND_STATES = {
  draft: { title: "Draft", tone: "brand", icon: "create-outline" },
  scheduled: { title: "Scheduled", tone: "warning", icon: "time-outline" },
  sending: { title: "Sending", tone: "warning", icon: "paper-plane-outline" },
  queued: { title: "Waiting", tone: "warning", icon: "time-outline" },
  held: { title: "Waiting for you", tone: "warning", icon: "pause-circle-outline" },
  stopping: { title: "Stopping", tone: "warning", icon: "stop-circle-outline" },
  stopped: { title: "Stopped", tone: "brand", icon: "stop-circle-outline" },
  sent: { title: "Sent", tone: "success", icon: "checkmark" },
  saved: { title: "Saved locally", tone: "brand", icon: "save-outline" },
  skipped: { title: "Held back", tone: "brand", icon: "hand-left-outline" },
  failed: { title: "Failed", tone: "danger", icon: "alert-circle-outline" },
};

export const SEND_CHANNELS = {
  email: { title: "Email", icon: "mail-outline" },
  sms: { title: "Text", icon: "chatbox-outline" },
};
