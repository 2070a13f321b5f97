import { useState } from "react";

import { useRecord } from "../../hooks/useRecords.js";
import CampaignEditor from "./CampaignEditor.js";
import CampaignReport from "./CampaignReport.js";

/** `id` opens a campaign, and `copyOf` starts a new one from an old one. */
export default function CampaignScreen({ route: { params } }) {
  const campaign = useRecord("campaigns", params?.id);
  const original = useRecord("campaigns", params?.copyOf);
  // An open editor stays one while its campaign starts, so that it can still leave by itself.
  const [started] = useState(Boolean(campaign?.startedAt));
  if (started && campaign) return <CampaignReport campaign={campaign} />;
  return <CampaignEditor campaign={campaign} original={campaign ?? original} />;
}
