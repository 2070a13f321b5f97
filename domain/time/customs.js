// How a country writes its times and dates, after Unicode's CLDR. Intl's own answers differ
// between engines, and phone and server must agree.
const countries = (codes) => new Set(codes.split(/\s+/));

const TWELVE_HOURS = countries(`AE AG AL AR AS AU BB BD BH BM BN BO BS BT CA CL CO CR CU CY DJ DM DO DZ EC EG EH ER ET
  FJ FM GD GH GM GR GT GU GY HK HN IN IQ JM JO KH KI KN KP KR KW KY LB LC LR LS LY MH MO MP MR MW MX MY NA NI NZ OM PA
  PE PG PH PK PR PS PW PY QA SA SB SD SG SL SO SS SV SY SZ TC TD TN TO TT TW US UY VC VE VG VI VU WS YE ZM`);

const MONTH_FIRST = countries("AS CA CN FM GU HU JP KP KR LT MH MN MP PH PR PW TW US VI");

const FIRST_DAYS = Object.entries({
  sun: countries(`AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI
    NP PA PE PH PK PR PT PY SA SG SV TH TT TW US VE VI WS YE ZA ZW`),
  sat: countries("AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY"),
  fri: countries("MV"),
});

/** The business's own choice, or else its country's. With neither, the clock has 12 hours. */
export const usesClock24 = ({ clock24, country }) => clock24 ?? (Boolean(country) && !TWELVE_HOURS.has(country));

export const writesMonthFirst = ({ country }) => MONTH_FIRST.has(country);

export const firstWeekday = ({ country }) => FIRST_DAYS.find(([, where]) => where.has(country))?.[0] ?? "mon";
