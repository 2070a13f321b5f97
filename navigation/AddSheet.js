import ListRow from "../components/ListRow.js";
import RowGroup from "../components/RowGroup.js";
import Sheet from "../components/Sheet.js";

const CHOICES = [
  { screen: "NewAppointment", icon: "calendar-outline", title: "New appointment" },
  { screen: "Checkout", icon: "cart-outline", title: "New sale" },
  { screen: "ClientForm", icon: "person-add-outline", title: "New client" },
  { screen: "TimeOff", icon: "airplane-outline", title: "Time off" },
];

export default function AddSheet({ navigate, onClose }) {
  function open(screen) {
    onClose();
    navigate(screen);
  }

  return (
    <Sheet title="Add" onClose={onClose}>
      <RowGroup>
        {CHOICES.map(({ screen, ...row }) => (
          <ListRow key={screen} onPress={() => open(screen)} {...row} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
