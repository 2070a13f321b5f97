import { useState } from "react";

import FormPage from "../../components/FormPage.js";
import Intro from "../../components/Intro.js";
import Page from "../../components/Page.js";
import { useBackButton } from "../../hooks/useBackButton.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import { joinBusiness } from "../../store/signIn.js";
import Invitations from "../auth/Invitations.js";
import BusinessStep from "./BusinessStep.js";
import CalendarStep from "./CalendarStep.js";
import HoursStep from "./HoursStep.js";
import ServiceStep from "./ServiceStep.js";
import TeamStep from "./TeamStep.js";
import { useSetupForms } from "./useSetupForms.js";

const STEPS = [
  {
    name: "business",
    Fields: BusinessStep,
    title: "Your business",
    message: "You can change all of this later. Joining a team instead? Their invitation will appear here.",
  },
  { name: "hours", Fields: HoursStep, title: "Opening hours", message: "Tap a day to change it." },
  { name: "service", Fields: ServiceStep, title: "Your first service", message: "Add the rest in Settings." },
  {
    name: "team",
    Fields: TeamStep,
    title: "Invite your team",
    message: "Each joins by signing in with their email. Working alone? Just continue.",
  },
  {
    name: "calendar",
    Fields: CalendarStep,
    title: "Personal calendar",
    message: "Keep your own plans from being booked over.",
  },
];

async function offerSignOut() {
  const question = {
    title: "Sign out?",
    message: "Your business has not been saved yet.",
    confirmLabel: "Sign out",
    cancelLabel: "Keep going",
  };
  if (await confirm(question)) await phone.signOut();
}

export default function SetupScreen() {
  const [index, setIndex] = useState(0);
  const forms = useSetupForms(() => setIndex(index + 1));
  const { name, Fields, title, message } = STEPS[index];
  const goBack = index ? () => setIndex(index - 1) : offerSignOut;
  useBackButton(index ? goBack : null);
  const { data } = useServerQuery("/auth/invitations");
  const invitations = <Invitations watchEvery={5000} onJoin={({ businessId }) => joinBusiness(businessId)} />;

  // The first business closes sign-ups itself, while its last step is still showing.
  if (index === 0 && data?.signUpsOpen === false) {
    return (
      <Page title="Join a team" onBack={() => phone.signOut()}>
        {invitations}
        <Intro
          title="By invitation only"
          message="This server takes no new businesses. Ask the owner to invite the email address you signed in with, and the invitation will appear here."
        />
      </Page>
    );
  }

  return (
    <FormPage
      key={name}
      title={`Step ${index + 1} of ${STEPS.length}`}
      onBack={goBack}
      form={forms[name]}
      submitLabel={index === STEPS.length - 1 ? "Open my schedule" : "Continue"}
    >
      {index === 0 && invitations}
      <Intro title={title} message={message} />
      <Fields form={forms[name]} currency={forms.business.values.currency} />
    </FormPage>
  );
}
