import Button from "../../../components/Button.js";
import EmptyState from "../../../components/EmptyState.js";
import OptionList from "../../../components/OptionList.js";
import Text from "../../../components/Text.js";
import { dotted } from "../../../domain/core/words.js";
import { serviceMenu } from "../../../domain/schedule/booking/drafts.js";
import { formatDuration } from "../../../domain/time/format.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { useQuery } from "../../../hooks/useRecords.js";
import { colors } from "../../../theme/index.js";
import { useBookableStaffIds } from "../useProposal.js";

/** `onPick` gets an entry of `serviceMenu`. */
export default function ServiceStep({ clientId, staffId, onPick, onCancel }) {
  const money = useMoney();
  const menu = useQuery(serviceMenu, { clientId, staffId, staffIds: useBookableStaffIds() });
  if (!menu.length) {
    return <EmptyState icon="cut-outline" title="No service to book" message="The owner adds services under More." />;
  }

  const options = menu.map((offer) => {
    const { service, member, durationMin, isCustom, priceCents } = offer;
    const notes = [
      formatDuration(durationMin),
      member.id !== staffId && `with ${member.name}`,
      isCustom && "custom price",
    ];
    return {
      value: service.id,
      category: service.category,
      icon: "cut-outline",
      title: service.name,
      subtitle: dotted(...notes),
      label: `${service.name}, ${money(priceCents)}`,
      trailing: <Text variant="rowTitle">{money(priceCents)}</Text>,
    };
  });

  return (
    <>
      <Text variant="label" role="heading" color={colors.secondary}>
        Choose a service
      </Text>
      <OptionList options={options} onChange={(id) => onPick(menu.find(({ service }) => service.id === id))} />
      {onCancel && <Button title="No more services" variant="plain" onPress={onCancel} />}
    </>
  );
}
