import ChipChoice from "../../components/ChipChoice.js";
import { scopesOf } from "../../domain/schedule/scopes.js";
import { useQuery } from "../../hooks/useRecords.js";

const TITLES = { one: "Only this one", visit: "Whole visit", following: "This and following" };

/** Picks the `scope` of a move or a cancellation. It draws nothing for an appointment that stands alone. */
export default function ScopeChoice({ appointmentId, value, onChange }) {
  const { scopes } = useQuery(scopesOf, appointmentId);
  if (scopes.length < 2) return null;
  const options = scopes.map(({ scope, count }) => ({
    value: scope,
    title: count > 1 ? `${TITLES[scope]} (${count})` : TITLES[scope],
  }));
  return <ChipChoice label="Which appointments" options={options} value={value} onChange={onChange} />;
}
