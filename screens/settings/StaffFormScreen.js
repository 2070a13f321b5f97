import Card from "../../components/Card.js";
import ChipChoice from "../../components/ChipChoice.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import RowGroup from "../../components/RowGroup.js";
import SwitchList from "../../components/SwitchList.js";
import SwitchRow from "../../components/SwitchRow.js";
import Text from "../../components/Text.js";
import { activeServices } from "../../domain/business/queries.js";
import { may, ROLE_NAMES } from "../../domain/core/capabilities.js";
import { parsePercent } from "../../domain/money/typedNumbers.js";
import { orWhenEmpty } from "../../hooks/useForm.js";
import { useRecordForm } from "../../hooks/useRecordForm.js";
import { useQuery, useRecord } from "../../hooks/useRecords.js";
import LeavingNotice from "./LeavingNotice.js";
import MemberHours from "../roster/MemberHours.js";

const ROLES = Object.entries(ROLE_NAMES).map(([value, title]) => ({ value, title }));
const ROLE_HINTS = {
  staff: "Sees their own schedule, sales and earnings, and runs checkout.",
  desk: "Handles everyone's schedule, messages and sales, and the till. Sees no pay or reports.",
  owner: "Sees and changes everything, prices and compensation included.",
};

const optionalRate = orWhenEmpty(0, parsePercent);

const RateField = (props) => <Field kind="decimal" placeholder="0" suffix="%" {...props} />;

function valuesOf(member) {
  const {
    name = "",
    email,
    role = "staff",
    commissionPct,
    productCommissionPct,
    hours = null,
    rota = null,
    serviceIds = null,
    active = true,
  } = member ?? {};
  // Left undefined until somebody chooses, it follows the role.
  const bookable = member?.stamps.bookable ? member.bookable : undefined;
  return {
    name,
    email: email ?? "",
    role,
    commissionPct: String(commissionPct ?? ""),
    productCommissionPct: String(productCommissionPct || ""),
    bookable,
    hours,
    rota,
    serviceIds,
    active,
  };
}

function OwnServices({ value, onChange, error }) {
  const services = useQuery(activeServices);
  return (
    <SwitchList title="Services" records={value ? services : []} value={value} onChange={onChange}>
      <SwitchRow
        title="Performs every service"
        value={!value}
        error={error}
        onChange={(every) => onChange(every ? null : services.map(({ id }) => id))}
      />
    </SwitchList>
  );
}

export default function StaffFormScreen({ route }) {
  const member = useRecord("staff", route.params?.id);
  const form = useRecordForm("staff.save", member, valuesOf(member), {
    commissionPct: optionalRate,
    productCommissionPct: optionalRate,
  });
  const { email, role, active, bookable = may({ role }, "serveClients") } = form.values;
  const hasJoined = Boolean(member?.userId);
  const invites = !hasJoined && email.trim() !== "" && email !== member?.email;

  return (
    <FormPage
      title={member ? "Staff member" : "New staff member"}
      submitLabel={invites ? "Save and invite" : "Save"}
      form={form}
    >
      <Card>
        <Field label="Name" kind="name" {...form.field("name")} />
        <Field
          label="Email"
          kind="email"
          readOnly={hasJoined}
          hint={hasJoined ? "They sign in with this, so it cannot change" : "Leave empty if they will not use the app"}
          {...form.field("email")}
        />
        <RateField
          label="Commission"
          hint="Of their services, after discounts and without tax"
          {...form.field("commissionPct")}
        />
        <RateField label="Commission on products" {...form.field("productCommissionPct")} />
        <Text variant="label">Role</Text>
        <ChipChoice label="Role" options={ROLES} {...form.field("role")} />
        <Text variant="caption">{ROLE_HINTS[role]}</Text>
      </Card>
      <RowGroup>
        <SwitchRow
          title="Takes appointments"
          subtitle={bookable ? "Has a column in the schedule, and can be booked" : "Cannot be booked, here or online"}
          {...form.field("bookable")}
          value={bookable}
        />
      </RowGroup>
      <MemberHours form={form} />
      {bookable && <OwnServices {...form.field("serviceIds")} />}
      {member && (
        <RowGroup title="Access">
          <SwitchRow title="On the team" {...form.field("active")} />
        </RowGroup>
      )}
      {member?.active && !active && <LeavingNotice staffId={member.id} />}
    </FormPage>
  );
}
