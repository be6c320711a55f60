import type { Visit } from '../entities/visit';

type Address = Pick<Visit, 'addressLabel'>;

/** Longer than a house number such as "12 bis", which French addresses follow with a comma. */
const MIN_SHORT_ADDRESS_LENGTH = 8;

function cutAtComma({ addressLabel }: Address): string {
  const commaIndex = addressLabel.indexOf(', ', MIN_SHORT_ADDRESS_LENGTH);
  return commaIndex === -1 ? addressLabel : addressLabel.slice(0, commaIndex);
}

/** Drops the district after the comma, unless that confuses `visit` with another of `visits`. */
export function shortenAddress(visit: Address, visits: readonly Address[]): string {
  const shortAddress = cutAtComma(visit);
  const isAmbiguous = visits.some((other) => other !== visit && cutAtComma(other) === shortAddress);
  return isAmbiguous ? visit.addressLabel : shortAddress;
}
