import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import { openCardReturns } from "../../domain/checkout/refund/refundPlan.js";
import { saleTitle } from "../../domain/checkout/sale/Scrutiny.js";
import { useSaleDetails } from "../../hooks/useSaleDetails.js";
import Awaited from "./Awaited.js";
import CardReturn from "./CardReturn.js";
import ReviewCard from "./ReviewCard.js";
import SaleActions from "./SaleActions.js";
import SaleFigures from "./SaleFigures.js";
import SaleMoney from "./SaleMoney.js";
import SaleSummary from "./SaleSummary.js";

export default function SaleScreen({ route }) {
  const { data: details, error, retry } = useSaleDetails(route.params?.id);
  if (!details) {
    return (
      <Page title="Sale">
        <Awaited title="This sale can't be shown" error={error} retry={retry} />
      </Page>
    );
  }

  const { sale } = details;
  return (
    <Page title={saleTitle(sale)} footer={sale.status !== "voided" && <SaleActions details={details} />}>
      <SaleSummary sale={sale} />
      {details.pending && (
        <Notice tone="warning" message="A card payment is in progress. Resume the sale to finish it." />
      )}
      <ReviewCard details={details} />
      {openCardReturns(details).map((part) => (
        <CardReturn key={part.refundId + part.paymentId} details={details} part={part} />
      ))}
      <SaleFigures details={details} />
      <SaleMoney details={details} />
    </Page>
  );
}
