/** What to say about a line that would take its product's stock below zero, or null. */
export const stockWarning = ({ name, stock, stockAfter }) =>
  stockAfter < 0 ? `${name} has ${stock} in stock. This sale takes it to −${-stockAfter}.` : null;
