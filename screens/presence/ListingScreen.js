import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import PhotoGrid from "../../components/PhotoGrid.js";
import RowGroup from "../../components/RowGroup.js";
import SwitchRow from "../../components/SwitchRow.js";
import { activeServices, isShownOnline } from "../../domain/business/queries.js";
import { profilePhotosOf } from "../../domain/presence/presenceChanges.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { useRecordForm } from "../../hooks/useRecordForm.js";
import { useQuery } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";

const addPhoto = (upload) =>
  phone.dispatchAll([upload, { type: "profile.addPhoto", data: { imageId: upload.data.id } }]);
const removePhoto = (imageId) => phone.dispatch("profile.removePhoto", { imageId });

export default function ListingScreen() {
  const business = useBusiness();
  const services = useQuery(activeServices);
  const money = useMoney();
  const form = useRecordForm("profile.save", business, { description: business.description ?? "" });
  const [show] = useAction((id, listed) => phone.dispatch("profile.showService", { id, listed }));

  return (
    <FormPage title="Profile" form={form}>
      <Card>
        <Field
          label="Description"
          multiline
          hint="Clients read this on your booking page."
          {...form.field("description")}
        />
      </Card>
      <Card title="Photos">
        <PhotoGrid ids={profilePhotosOf(business)} onAdd={addPhoto} onRemove={removePhoto} />
      </Card>
      <RowGroup title="Services shown">
        {services.map((service) => (
          <SwitchRow
            key={service.id}
            title={service.name}
            subtitle={money(service.priceCents)}
            value={isShownOnline(service)}
            onChange={(listed) => show(service.id, listed)}
          />
        ))}
      </RowGroup>
    </FormPage>
  );
}
