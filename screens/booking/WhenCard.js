import Card from "../../components/Card.js";
import DateTimeField from "../../components/DateTimeField";
import Row from "../../components/Row.js";
import { endClockOf, minutesUntil } from "../../domain/schedule/booking/drafts.js";

/** The date and start. With `onMinutes`, the end too; a new start keeps the length. */
export default function WhenCard({ when, onWhen, minutes, onMinutes, children }) {
  return (
    <Card>
      <DateTimeField mode="date" label="Date" value={when.date} onChange={(date) => onWhen({ ...when, date })} />
      <Row even>
        <DateTimeField mode="time" label="Start" value={when.clock} onChange={(clock) => onWhen({ ...when, clock })} />
        {onMinutes && (
          <DateTimeField
            mode="time"
            label="End"
            value={endClockOf(when, minutes)}
            onChange={(clock) => onMinutes(minutesUntil(when, clock))}
          />
        )}
      </Row>
      {children}
    </Card>
  );
}
