import ChipChoice from "../../components/ChipChoice.js";
import Text from "../../components/Text.js";
import { membersFor } from "../../domain/schedule/booking/drafts.js";
import { useQuery } from "../../hooks/useRecords.js";
import { useBookableStaffIds } from "./useProposal.js";

/** Who does a service. It draws nothing when there is no one else to choose. */
export default function MemberChoice({ serviceId, value, onChange }) {
  const members = useQuery(membersFor, serviceId, useBookableStaffIds());
  if (members.every(({ id }) => id === value)) return null;
  const options = members.map(({ id, name }) => ({ value: id, title: name }));
  return (
    <>
      <Text variant="label">With</Text>
      <ChipChoice label="With" options={options} value={value} onChange={onChange} />
    </>
  );
}
