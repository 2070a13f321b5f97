import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import ChipChoice from "../../components/ChipChoice.js";
import DateTimeField from "../../components/DateTimeField";
import Field from "../../components/Field.js";
import FormProblem from "../../components/FormProblem.js";
import IconButton from "../../components/IconButton.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import Row from "../../components/Row.js";
import { limits } from "../../domain/core/limits.js";
import { useAction } from "../../hooks/useAction.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import AudienceCard from "./AudienceCard.js";
import CampaignPreview from "./CampaignPreview.js";
import { SEND_CHANNELS } from "./sendLooks.js";
import { useCampaignForm } from "./useCampaignForm.js";

const CHANNEL_OPTIONS = Object.entries(SEND_CHANNELS).map(([value, look]) => ({ value, ...look }));
const TIMINGS = [
  { value: false, title: "Now" },
  { value: true, title: "Later" },
];

export default function CampaignEditor({ campaign, original }) {
  const { form, stored, reach, leave, keepAsNew, send, saveDraft } = useCampaignForm(campaign, original);
  const { channel, body, later } = form.values;
  const isText = channel === "sms";
  const [remove] = useAction(async () => {
    if (!(await confirm({ title: "Delete this campaign?", confirmLabel: "Delete", danger: true }))) return;
    await phone.dispatch("campaign.delete", { id: stored.id });
    leave();
  });

  const hasGoneOut = Boolean(stored?.startedAt) && !form.busy;
  const footer = hasGoneOut ? (
    <>
      <Notice tone="warning" message="This campaign has gone out as it was last saved, and can no longer be changed." />
      <Button title="Keep this as a new campaign" variant="secondary" onPress={keepAsNew} />
    </>
  ) : (
    <>
      <FormProblem form={form} />
      <Row even>
        <Button
          title={stored?.state === "scheduled" ? "Unschedule" : "Save draft"}
          variant="secondary"
          onPress={saveDraft}
        />
        <Button title={later ? "Schedule" : "Send now"} busy={form.busy} onPress={send} />
      </Row>
    </>
  );

  return (
    <Page
      title={stored ? "Campaign" : "New campaign"}
      action={stored && !hasGoneOut && <IconButton icon="trash-outline" label="Delete campaign" onPress={remove} />}
      footer={footer}
    >
      <Card>
        <ChipChoice label="Channel" options={CHANNEL_OPTIONS} {...form.field("channel")} />
        <Field
          label="Name"
          hint={isText ? "Only you see this." : "This is the email's subject."}
          {...form.field("name")}
        />
        <Field
          label="Message"
          multiline
          maxLength={isText ? limits.smsLength : limits.noteLength}
          hint={isText ? `${body.length} of ${limits.smsLength} characters` : undefined}
          {...form.field("body")}
        />
      </Card>
      <AudienceCard reach={reach} channel={channel} {...form.field("audience")} />
      <Card title="When">
        <ChipChoice label="When" options={TIMINGS} {...form.field("later")} />
        {later && (
          <Row even>
            <DateTimeField mode="date" label="Date" {...form.field("date")} />
            <DateTimeField mode="time" label="Time" {...form.field("time")} />
          </Row>
        )}
      </Card>
      {body.trim() !== "" && <CampaignPreview campaign={form.values} />}
    </Page>
  );
}
