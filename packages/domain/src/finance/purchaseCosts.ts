import { PURCHASE_COST_RATES as RATES } from './purchaseCostRates';

export interface Purchase {
  /** Includes VAT for a new build. */
  price: number;
  isNewBuild: boolean;
  /** Ignored for a new build. */
  departmentRatePercent: number;
}

export interface PurchaseCosts {
  /** Includes VAT. */
  notaryFee: number;
  transferTax: number;
  registryFee: number;
  disbursements: number;
  /** The sum of the four items, without the price. */
  totalCost: number;
}

const VAT_MULTIPLIER = 1 + RATES.vatPercent / 100;

function computeNotaryFee(price: number): number {
  let feeBeforeVat = 0;
  for (const { lowerBound, upperBound, ratePercent } of RATES.notaryBrackets) {
    const amountInBracket = Math.max(0, Math.min(price, upperBound) - lowerBound);
    feeBeforeVat += (amountInBracket * ratePercent) / 100;
  }
  return feeBeforeVat * VAT_MULTIPLIER;
}

function computeTransferRatePercent({ isNewBuild, departmentRatePercent }: Purchase): number {
  if (isNewBuild) return RATES.newBuildTransferRatePercent;
  return (
    departmentRatePercent * (1 + RATES.collectionLevyPercent / 100) + RATES.municipalRatePercent
  );
}

/** Returns the unrounded, itemized estimate of the "frais de notaire", in euros. */
export function computePurchaseCosts(purchase: Purchase): PurchaseCosts {
  const taxBase = purchase.isNewBuild ? purchase.price / VAT_MULTIPLIER : purchase.price;
  const notaryFee = computeNotaryFee(purchase.price);
  const transferTax = (taxBase * computeTransferRatePercent(purchase)) / 100;
  const registryFee = Math.max(RATES.minRegistryFee, (taxBase * RATES.registryRatePercent) / 100);
  const { disbursements } = RATES;

  const totalCost = notaryFee + transferTax + registryFee + disbursements;
  return { notaryFee, transferTax, registryFee, disbursements, totalCost };
}
