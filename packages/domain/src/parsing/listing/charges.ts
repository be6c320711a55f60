import type { ListingType } from '../../entities/visit';
import { type Amount, convertToMonthly } from './amounts';

/** A sale's charges are yearly by law, but sellers also write small monthly figures unlabelled. */
const MIN_IMPLIED_YEARLY_CHARGES = 600;

export function findMonthlyCharges(
  amounts: Amount[],
  listingType: ListingType | undefined,
): number | undefined {
  const candidates = amounts.filter(({ role }) => role === 'charges');
  const periodicCharges = candidates.filter(({ period }) => period !== undefined);
  // A sale may also state what its sitting tenant pays.
  const ownerCharges = periodicCharges.find(
    ({ label }) => listingType === 'sale' && label.includes('copro'),
  );
  const charges = ownerCharges ?? periodicCharges[0] ?? candidates[0];
  if (charges === undefined) return undefined;

  const { value, period } = charges;
  if (period !== undefined) return convertToMonthly(value, period);
  if (listingType === 'rent') return value;
  return value >= MIN_IMPLIED_YEARLY_CHARGES ? convertToMonthly(value, 'year') : undefined;
}
