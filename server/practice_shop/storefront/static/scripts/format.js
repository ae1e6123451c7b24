const DEFAULT_LOCALE = "en-US";
const moneyFormat = new Intl.NumberFormat(DEFAULT_LOCALE, { style: "currency", currency: "USD" });

export function formatMoney(cents) {
  return moneyFormat.format(cents / 100);
}

export function formatDate(isoDate, locale = DEFAULT_LOCALE) {
  const format = new Intl.DateTimeFormat(locale, { dateStyle: "medium", timeZone: "UTC" });
  return format.format(new Date(isoDate));
}

export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}
