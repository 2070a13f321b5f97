const COLLATOR = "Use alphabetically or inSequence from domain/core/order.js.";
const LACKING = "Hermes, the phone's engine, lacks this.";

const method = (names) => `CallExpression > MemberExpression.callee[property.name=/^(${names})$/]`;
const member = (object, names) => `MemberExpression[object.name=/^(${object})$/][property.name=/^(${names})$/]`;

const SET_METHODS = "union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom";
const ITERATOR_HELPERS = "map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find";
const ON_AN_ITERATOR =
  "[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']";

const FORBIDDEN = {
  [method("toSorted")]: `${LACKING} Sort a copy.`,
  [`${method(SET_METHODS)}[object.name!='z']`]: LACKING,
  [method(ITERATOR_HELPERS) + ON_AN_ITERATOR]: `${LACKING} Spread the iterator into an array first.`,
  [member("Object|Map", "groupBy")]: LACKING,
  [member("Array", "fromAsync")]: LACKING,
  [member("Iterator", "from")]: LACKING,
  "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]": LACKING,
  "Literal[value='narrowSymbol']": "Hermes ignores this. Use symbolOf.",
  [method("localeCompare")]: `Hermes builds a Collator for each call. ${COLLATOR}`,
};

/** Built-ins that work in Node and a browser, and so pass every test, but not on a phone. */
export const hermes = {
  create: (context) =>
    Object.fromEntries(
      Object.entries(FORBIDDEN).map(([selector, message]) => [selector, (node) => context.report({ node, message })]),
    ),
};
