// Hermes cannot list its zones, so these are offered beside the phone's own.
const CITIES = {
  Africa: "Abidjan Accra Addis_Ababa Algiers Cairo Casablanca Johannesburg Lagos Nairobi Tunis",
  America: `Anchorage Argentina/Buenos_Aires Bogota Caracas Chicago Costa_Rica Denver Edmonton Guatemala Halifax Havana
    Jamaica La_Paz Lima Los_Angeles Mexico_City Montevideo New_York Panama Phoenix Puerto_Rico Regina Santiago
    Santo_Domingo Sao_Paulo St_Johns Tijuana Toronto Vancouver Winnipeg`,
  Asia: `Almaty Amman Baghdad Baku Bangkok Beirut Colombo Dhaka Dubai Ho_Chi_Minh Hong_Kong Jakarta Jerusalem Kabul
    Karachi Kathmandu Kolkata Kuala_Lumpur Kuwait Manila Qatar Riyadh Seoul Shanghai Singapore Taipei Tashkent Tbilisi
    Tehran Thimphu Tokyo Yangon`,
  Atlantic: "Azores Canary Reykjavik",
  Australia: "Adelaide Brisbane Darwin Hobart Melbourne Perth Sydney",
  Europe: `Amsterdam Athens Belgrade Berlin Brussels Bucharest Budapest Copenhagen Dublin Helsinki Istanbul Kyiv Lisbon
    London Madrid Moscow Oslo Paris Prague Riga Rome Sofia Stockholm Tallinn Vienna Vilnius Warsaw Zurich`,
  Pacific: "Auckland Fiji Guam Honolulu Port_Moresby",
};

const commonZones = Object.entries(CITIES).flatMap(([region, cities]) =>
  cities.split(/\s+/).map((city) => `${region}/${city}`),
);

/** Zones to choose from, as `{ value, title, subtitle }`, the given one first. */
export const zoneOptions = (first) =>
  [...new Set([first, ...commonZones, "UTC"])].map((zone) => ({
    value: zone,
    title: zone.split("/").at(-1).replaceAll("_", " "),
    subtitle: zone,
  }));
