import Pill from "../../components/Pill.js";
import { isLow } from "../../domain/inventory/stock.js";

export default function StockPill({ product }) {
  const { stock } = product;
  if (stock <= 0) return <Pill tone="danger" title={stock ? `Out · ${stock}` : "Out of stock"} />;
  if (isLow(product)) return <Pill tone="warning" title={`Low · ${stock} left`} />;
  return <Pill tone="success" title={`${stock} in stock`} />;
}
