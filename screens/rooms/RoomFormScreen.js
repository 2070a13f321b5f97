import { useState } from "react";

import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import RowGroup from "../../components/RowGroup.js";
import SwitchList, { toggled } from "../../components/SwitchList.js";
import SwitchRow from "../../components/SwitchRow.js";
import Text from "../../components/Text.js";
import { activeServices } from "../../domain/business/queries.js";
import { servicesIn } from "../../domain/schedule/rooms.js";
import { useForm } from "../../hooks/useForm.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { useQuery, useRecord } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";

export default function RoomFormScreen({ route }) {
  const room = useRecord("resources", route.params?.id);
  const services = useQuery(activeServices);
  const [id] = useState(room?.id ?? phone.newId);
  const [usedFor] = useState(() => servicesIn(id, services).map((service) => service.id));

  function serviceEdits(serviceIds) {
    return services
      .filter((service) => serviceIds.includes(service.id) !== usedFor.includes(service.id))
      .filter(({ id: serviceId, resourceIds = [] }) => serviceIds.includes(serviceId) !== resourceIds.includes(id))
      .map((service) => ({
        type: "service.save",
        data: { id: service.id, resourceIds: toggled(service.resourceIds ?? [], id) },
      }));
  }

  const form = useForm(
    { name: room?.name ?? "", active: room?.active ?? true, serviceIds: usedFor },
    {
      async onSubmit(values, changed) {
        const { name, active } = room ? changed : values;
        await phone.dispatchAll([
          { type: "resource.save", data: { id, name, active } },
          ...serviceEdits(values.serviceIds),
        ]);
        leave();
      },
    },
  );
  const leave = useLeaveGuard(form.dirty);

  return (
    <FormPage title={room ? "Room" : "New room"} form={form}>
      <Card>
        <Field label="Name" placeholder="For example, Room 1 or Laser" {...form.field("name")} />
      </Card>
      <SwitchList title="Used for" records={services} {...form.field("serviceIds")} />
      <Text variant="caption" center>
        A service with several rooms takes whichever is free.
      </Text>
      {room && (
        <RowGroup>
          <SwitchRow
            title="In use"
            subtitle="Turning this off moves its appointments to other rooms, and lists any left over"
            {...form.field("active")}
          />
        </RowGroup>
      )}
    </FormPage>
  );
}
