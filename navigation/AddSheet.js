import ListRow from "../components/ListRow.js";
import RowGroup from "../components/RowGroup.js";
import Sheet from "../components/Sheet.js";
import { shownDate } from "../store/shownDate.js";

const CHOICES = [
  { screen: "NewAppointment", icon: "calendar-outline", title: "New appointment", dated: true },
  { screen: "FindTime", icon: "search-outline", title: "Find a time" },
  { screen: "Checkout", icon: "cart-outline", title: "New sale" },
  { screen: "ClientForm", icon: "person-add-outline", title: "New client" },
  { screen: "TimeOff", icon: "airplane-outline", title: "Time off", dated: true },
];

export default function AddSheet({ navigate, onClose }) {
  function open(screen, dated) {
    onClose();
    const { date } = shownDate.getState();
    navigate(screen, dated && date ? { date } : undefined);
  }

  return (
    <Sheet title="Add" onClose={onClose}>
      <RowGroup>
        {CHOICES.map(({ screen, dated, ...row }) => (
          <ListRow key={screen} onPress={() => open(screen, dated)} {...row} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
