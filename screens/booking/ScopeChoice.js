import ChipChoice from "../../components/ChipChoice.js";
import Notice from "../../components/Notice.js";
import { scopesOf } from "../../domain/schedule/scopes.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";

export const ONLY_THIS_ONE = { scope: "one" };

const TITLES = { one: "Only this one", visit: "Whole visit", following: "This and following" };
const OWN_TITLES = { ...TITLES, visit: "My part of the visit", following: "Mine, from this date on" };

/** Picks the `{ scope, ownOnly? }` of an act, up to the `widest`. It draws nothing for an appointment that stands alone. */
export default function ScopeChoice({ appointmentId, value, onChange, widest = "following" }) {
  const { scopes, colleagues } = useQuery(scopesOf, appointmentId);
  const seesAll = useMay("allSchedules");
  // A staff member's phone cannot tell whether a later date has gone to a colleague.
  const isOwnOnly = (scope) => !seesAll && (scope === "following" || colleagues.length > 0);
  const titleOf = (scope) => (isOwnOnly(scope) ? OWN_TITLES : TITLES)[scope];
  const options = scopes
    .filter(({ scope }) => scope !== "following" || widest === scope)
    .map(({ scope, count }) => ({ value: scope, title: count > 1 ? `${titleOf(scope)} (${count})` : titleOf(scope) }));
  return (
    <>
      {options.length > 1 && (
        <ChipChoice
          label="Which appointments"
          options={options}
          value={value.scope}
          onChange={(scope) => onChange({ scope, ownOnly: isOwnOnly(scope) || undefined })}
        />
      )}
      {isOwnOnly("visit") && (
        <Notice
          message={`The part of this visit with ${colleagues.join(" and ")} stays as it is. The owner or the front desk can change the whole visit.`}
        />
      )}
    </>
  );
}
