import Field from "../../components/Field.js";
import SupportPage from "./SupportPage.js";
import { useSupportForm } from "./useSupportForm.js";

export default function SendFeedbackScreen() {
  const support = useSupportForm("feedback", { text: "" });
  return (
    <SupportPage title="Questions and feedback" intro="Ask anything, or say what could be better." support={support}>
      <Field label="Your message" multiline {...support.form.field("text")} />
    </SupportPage>
  );
}
