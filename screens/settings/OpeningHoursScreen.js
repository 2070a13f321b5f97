import FormPage from "../../components/FormPage.js";
import HoursEditor from "../../components/HoursEditor.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useRecordForm } from "../../hooks/useRecordForm.js";
import ToMoveNotice from "../schedule/ToMoveNotice.js";

export default function OpeningHoursScreen() {
  const business = useBusiness();
  const form = useRecordForm("business.save", business, { hours: business.hours });
  return (
    <FormPage title="Opening hours" form={form}>
      <ToMoveNotice />
      <HoursEditor {...form.field("hours")} />
    </FormPage>
  );
}
