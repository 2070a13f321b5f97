/*
 * What each kind of file may hold. A field has a `label`, the `type` that cells.js reads it as, and the headers that
 * it goes by, best first, as patterns without case, accents, spaces or punctuation.
 *
 *   many   several columns may hold it
 *   vital  a row is skipped when it cannot be read
 */

const field = (label, type, headers, traits) => ({
  label,
  type,
  headers: headers.split(/\s+/).map((header) => new RegExp(`^(${header})$`)),
  ...traits,
});
const alsoCalled = (known, header) => ({ ...known, headers: [...known.headers, header] });
const [many, vital] = [{ many: true }, { vital: true }];

const NAME = "name|nom|nombre|nome|naam";
const SERVICE = "servicename services? treatment(name)? prestation|servicio|servizio|servico|leistung|behandlung";
const PRICE = "retailprice (full|selling|sales?|unit|service)?price prix|precio|prezzo|preco|preis|prijs";

const ownId = field("Chairside ID", "code", "chairsideid");

const person = {
  name: field(
    "Client's name",
    "text",
    `fullname (client|customer|contact|display)(full)?name client|customer|cliente|kunde|klant ${NAME}`,
  ),
  firstName: field("First name", "text", "(client|customer)?(first|given|fore)name first|prenom|vorname|voornaam"),
  middleName: field("Middle name", "text", "middlename|additionalname"),
  lastName: field(
    "Last name",
    "text",
    "(client|customer)?(last|family|sur)name last|nomdefamille|nachname|apellidos?|cognome|sobrenome|achternaam",
  ),
  mobile: field(
    "Mobile phone",
    "phones",
    "(client|customer)?(mobile|cell)(phone)?(number|no)?|portable|handy|mobil|movil|celular|cellulare|mobiel",
    many,
  ),
  phone: field(
    "Phone",
    "phones",
    `(client|customer|contact|home|work|business|primary|other|day|evening)?(tele)?phone(number|no)?\\d*(value)?
     contact(number|no)|tel|telefon[oe]?|telefonnummer|telefoon`,
    many,
  ),
  email: field(
    "Email",
    "emails",
    "(client|customer|contact|primary)?e?mail\\d*(address|adresse|value)?|courriel|correo(electronico)?",
    many,
  ),
  clientRef: field("Client ID", "code", "(square)?(client|customer)id"),
};
const SOMEONE = ["name", "firstName", "lastName", "mobile", "phone", "email"];

const notes = field(
  "Notes",
  "notes",
  "(client|customer|appointment)?notes?(from(client|business))?|memo|comments?|remarks|notiz(en)?|notas",
  many,
);

const forSale = {
  variation: field("Variation", "text", "variation(name)?|variant"),
  taxable: field("Taxed", "yesNo", "taxable|taxed"),
  taxRatePct: field("Tax rate", "percent", "(tax|vat)rate"),
  active: field("On sale", "yesNo", "active|offered"),
  archived: field("Archived", "yesNo", "archived"),
  ownId,
};

/** A file `needs` one field of each list. With one of its `signs` too, it is plainly of that kind. */
export const layouts = {
  clients: {
    noun: "clients",
    needs: [SOMEONE],
    signs: ["mobile", "phone", "email"],
    fields: {
      ...person,
      phone: alsoCalled(person.phone, /^(day|night)$/),
      clientRef: alsoCalled(person.clientRef, /^chairsideid$/),
      phoneLabel: field("Kind of the next phone", "text", "phone\\d*(label|type)", many),
      company: field("Company, if there is no name", "text", "(company|organi[sz]ation)(name)?"),
      notes,
      alert: field("Alert", "alert", "(staff)?alerts? allerg(y|ies)"),
      tags: field("Tags", "tags", "tags?|labels|groups?|groupmembership|categories", many),
      marketing: field(
        "Agrees to marketing",
        "consent",
        "(accepts)?(email|sms|text)?marketing(consent|optin)?|(email|sms|text)subscription(status)?|subscribed|newsletter",
        many,
      ),
      unsubscribed: field(
        "Unsubscribed",
        "yesNo",
        "(email|sms|text|marketing)?(unsubscribed|opt(ed)?out) donot(contact|email|text)",
        many,
      ),
      lastVisit: field("Last visit", "moment", "lastvisit(ed|date)? lastappointment(date)?"),
      rebookAfterDays: field("Days until rebooking", "count", "daysuntilrebooking"),
      archived: forSale.archived,
    },
  },

  services: {
    noun: "services",
    needs: [["name"], ["durationMin"], ["priceCents"]],
    fields: {
      name: field("Service", "text", `${SERVICE} ${NAME} item(name)? title`),
      durationMin: field(
        "Duration",
        "duration",
        "(service)?duration(in)?(min|mins|minutes|hours)? length|minutes|mins|duree|dauer|duracion|durata|duracao|duur time",
        vital,
      ),
      priceCents: field("Price", "amount", `${PRICE} cost|amount`, vital),
      category: field("Category", "text", "(service)?category(name)?|categories|[ck]ategorie|categoria"),
      gapStartMin: field("Gap starts after", "duration", "gapstartsafter"),
      gapMin: field("Gap", "duration", "gap"),
      bufferMin: field("Clean-up", "duration", "(cleanup|buffer)(time)?"),
      byStaff: field("Members' own terms", "lines", "membersownterms"),
      listed: field("Shown online", "yesNo", "shownonline|onlinebooking"),
      ...forSale,
    },
  },

  products: {
    noun: "products",
    needs: [["name"], ["priceCents"]],
    signs: ["barcode", "stock"],
    fields: {
      name: field("Product", "text", `(product|item)name product|item|produit|produkt|producto|artikel ${NAME} title`),
      priceCents: field("Price", "amount", PRICE, vital),
      costCents: field("Cost", "amount", "(default)?(unit)?cost(price)?|(supply|wholesale)price"),
      barcode: field("Barcode", "barcode", "barcode gtin|upc|ean"),
      stock: field(
        "Stock",
        "count",
        "(in|current|total)?stock(onhand|quantity|level)? currentquantity.* (quantity|qty)(onhand)?|onhand|bestand",
      ),
      lowStockAt: field("Low-stock level", "count", "lowstock(at|level)?|reorder(point|level) stockalertcount.*"),
      ...forSale,
    },
  },

  appointments: {
    noun: "appointments",
    needs: [["start", "date"]],
    signs: ["service", "member"],
    fields: {
      date: field("Date", "moment", "(scheduled|appointment|appt|start|booking)date date|datum|fecha|data day", vital),
      start: field(
        "Start",
        "moment",
        "starts?(at|time|datetime)? (appointment|appt|scheduled)?(time|slot) date(and)?time|when|heure|uhrzeit|hora",
        vital,
      ),
      end: field("End", "moment", "(ends?|finish)(at|time|datetime)?"),
      endDate: field("End date", "moment", "(end|finish)date"),
      isAllDay: field("All day", "yesNo", "allday(event)?"),
      durationMin: field(
        "Duration",
        "duration",
        "duration(in)?(min|mins|minutes|hours)? length|minutes|duree|dauer|duracion",
      ),
      service: field("Service", "text", `${SERVICE} (appointment)?type`),
      member: field(
        "Member",
        "text",
        "(team|staff)?member(name)? (staff|employee|stylist|therapist|(service)?provider)(name)?|mitarbeiter calendar",
      ),
      ...person,
      title: field("Event's title", "text", "summary|subject|eventtitle"),
      status: field("Status", "status", "(appointment|booking)?status|statut|estado"),
      priceCents: field("Price", "amount", `appointmentprice ${PRICE} netsales amount|total`),
      notes: alsoCalled(notes, /^description$/),
      cancelReason: field("Reason for cancelling", "alert", "cancel(lation)?reason"),
      ref: field("Appointment ID", "code", "(appointment|appt|booking)(id|ref|reference)"),
      source: field("Booked through", "text", "bookedthrough"),
      visitRef: field("Visit ID", "code", "visitid"),
      seriesRef: field("Series ID", "code", "seriesid"),
      repeatWeeks: field("Weeks between repeats", "count", "weeksbetweenrepeats"),
      occurrence: field("Repeats before it", "count", "repeatsbeforeit"),
      ownId,
    },
  },

  giftCards: {
    noun: "gift cards",
    needs: [["code"], ["balanceCents"]],
    fields: {
      code: field(
        "Code",
        "code",
        "(giftcard|gc|card|voucher|certificate)(code|no|number) code gan|giftcard|number",
        vital,
      ),
      balanceCents: field(
        "Balance",
        "amount",
        "(current|remaining)balance balance remaining(value|amount)? amount|value",
        vital,
      ),
      faceCents: field("First value", "amount", "(init|initial|original|face|first)(amount|value|balance)"),
      ...person,
      name: field("Client's name", "text", "assign(ed)?to|recipient|holder|owner (client|customer)(name)? name"),
      standing: field("Status", "text", "status"),
      expires: field("Expiry", "expiry", "expir(es?|y|ation)(on|date)?"),
    },
  },

  clientPackages: {
    noun: "package balances",
    needs: [SOMEONE, ["remaining"]],
    fields: {
      ...person,
      packageName: field("Package", "text", "(package|series|course)(name)?"),
      service: field("Service", "text", SERVICE),
      remaining: field(
        "Sessions left",
        "count",
        "(noof)?(sessions?|visits?|uses|quantity)(left|remaining) remaining(sessions|visits)? left",
        vital,
      ),
      sessions: field(
        "Sessions bought",
        "count",
        "(total|noof)(sessions|visits)|(sessions|visits)(bought|purchased|total)?",
      ),
      sessionCents: field("Value of a session", "amount", "sessionvalue|(price|value)persession"),
      priceCents: field("Price paid", "amount", `(price|amount)paid|packageprice ${PRICE}`),
      standing: field("Status", "text", "status"),
      expires: field("Expiry", "expiry", "expir(es?|y|ation)(on|date)?"),
      ownId,
    },
  },
};
