import { html, structuredData } from "../../../domain/core/html.js";
import { amountText } from "../../../domain/money/currency.js";
import { bookingPath } from "../../../domain/presence/channels.js";
import { scoreOf } from "../../../domain/presence/reviews.js";
import { WEEKDAY_NAMES } from "../../../domain/time/dates.js";

/** What search engines and social networks read from a business's page: schema.org and Open Graph. */
export function sharingData({ origin, business, source, offers, photos }) {
  const { name, address, currency } = business;
  const url = origin + bookingPath(business.id, source);
  const description = business.description || `Book an appointment at ${name}.`;
  const images = photos.map((path) => origin + path);
  const score = scoreOf(business);

  const openGraph = { type: "website", title: name, description, url, ...(images.length && { image: images[0] }) };
  const schema = {
    "@context": "https://schema.org",
    "@type": "HealthAndBeautyBusiness",
    name,
    description,
    url,
    image: images,
    address: address || undefined,
    openingHoursSpecification: Object.entries(business.hours).flatMap(([day, ranges]) =>
      ranges.map(([opens, closes]) => ({
        "@type": "OpeningHoursSpecification",
        dayOfWeek: WEEKDAY_NAMES[day],
        opens,
        closes,
      })),
    ),
    ...(score && {
      aggregateRating: { "@type": "AggregateRating", ratingValue: score.average, reviewCount: score.count },
    }),
    makesOffer: offers.map((offer) => ({
      "@type": "Offer",
      itemOffered: { "@type": "Service", name: offer.name },
      price: amountText(offer.priceCents, currency),
      priceCurrency: currency,
    })),
    potentialAction: { "@type": "ReserveAction", target: url },
  };

  return html`<meta name="description" content="${description}" />
    ${Object.entries(openGraph).map(([property, content]) => html`<meta property="og:${property}" content="${content}" />`)}
    ${structuredData(schema)}`;
}
