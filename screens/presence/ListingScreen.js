import { useState } from "react";

import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import PhotoGrid from "../../components/PhotoGrid.js";
import RowGroup from "../../components/RowGroup.js";
import SwitchRow from "../../components/SwitchRow.js";
import { activeServices, isShownOnline } from "../../domain/business/queries.js";
import { profilePhotosOf } from "../../domain/presence/presenceChanges.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { useForm } from "../../hooks/useForm.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { useQuery } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";

/** The changes that take the profile from what the form opened with to what it holds. */
function changesBetween(opened, { description, hiddenIds, photoIds, uploads }) {
  const onlyIn = (ids, others) => ids.filter((id) => !others.includes(id));
  const show = (listed) => (id) => ({ type: "profile.showService", data: { id, listed } });
  return [
    ...(description === opened.description ? [] : [{ type: "profile.save", data: { description } }]),
    ...onlyIn(hiddenIds, opened.hiddenIds).map(show(false)),
    ...onlyIn(opened.hiddenIds, hiddenIds).map(show(true)),
    ...onlyIn(opened.photoIds, photoIds).map((imageId) => ({ type: "profile.removePhoto", data: { imageId } })),
    ...uploads.flatMap((upload) => [upload, { type: "profile.addPhoto", data: { imageId: upload.data.id } }]),
  ];
}

export default function ListingScreen() {
  const business = useBusiness();
  const services = useQuery(activeServices);
  const money = useMoney();
  const [opened] = useState({
    description: business.description ?? "",
    hiddenIds: services
      .filter((service) => !isShownOnline(service))
      .map(({ id }) => id)
      .sort(),
    photoIds: profilePhotosOf(business),
    uploads: [],
  });
  const form = useForm(opened, {
    async onSubmit(values) {
      await phone.dispatchAll(changesBetween(opened, values));
      leave();
    },
  });
  const leave = useLeaveGuard(form.dirty);
  const { hiddenIds, photoIds, uploads } = form.values;

  function addPhoto(upload) {
    form.set("uploads", [...uploads, upload]);
    form.set("photoIds", [...photoIds, upload.data.id]);
  }
  function removePhoto(id) {
    form.set(
      "uploads",
      uploads.filter(({ data }) => data.id !== id),
    );
    form.set(
      "photoIds",
      photoIds.filter((other) => other !== id),
    );
  }
  const show = (id, listed) =>
    form.set("hiddenIds", listed ? hiddenIds.filter((other) => other !== id) : [...hiddenIds, id].sort());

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
        <PhotoGrid ids={photoIds} uploads={uploads} onAdd={addPhoto} onRemove={removePhoto} />
      </Card>
      <RowGroup title="Services shown">
        {services.map((service) => (
          <SwitchRow
            key={service.id}
            title={service.name}
            subtitle={money(service.priceCents)}
            value={!hiddenIds.includes(service.id)}
            onChange={(listed) => show(service.id, listed)}
          />
        ))}
      </RowGroup>
    </FormPage>
  );
}
