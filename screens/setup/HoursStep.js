import HoursEditor from "../../components/HoursEditor.js";

export default function HoursStep({ form }) {
  return <HoursEditor {...form.field("hours")} />;
}
