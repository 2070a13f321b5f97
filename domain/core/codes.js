/** A gift card's or coupon's code as look-ups compare it: without case, spaces or dashes. */
export const codeKey = (code) => code.toUpperCase().replace(/[\s-]/g, "");
