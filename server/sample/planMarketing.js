import { randomUUID } from "node:crypto";

export function planMarketing() {
  const description = "An invented salon for trying things out: cuts, colour and blow-dries, seven days a week.";
  const draft = {
    id: randomUUID(),
    name: "A thank-you for our regulars",
    channel: "email",
    audience: { type: "tag", tag: "VIP" },
    body: "Book a colour this month, and the blow-dry is on us.",
  };
  return [
    { type: "profile.save", data: { description } },
    { type: "campaign.save", data: draft },
  ];
}
