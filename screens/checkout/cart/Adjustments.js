import Card from "../../../components/Card.js";
import DiscountRow from "./DiscountRow.js";
import TipChooser from "./TipChooser.js";

export default function Adjustments({ counter }) {
  return (
    <Card>
      <DiscountRow counter={counter} />
      <TipChooser counter={counter} />
    </Card>
  );
}
