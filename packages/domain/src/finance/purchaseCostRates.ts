/**
 * The rates of the "frais de notaire" in metropolitan France. Update `checkedAt` with any of them.
 * The notary's scale is published at https://www.service-public.fr/particuliers/vosdroits/F17701.
 */
export const PURCHASE_COST_RATES = {
  checkedAt: '2026-12-05T12:00:00.000Z',
  vatPercent: 20,
  /** Marginal brackets of the notary's émoluments, before VAT. */
  notaryBrackets: [
    { lowerBound: 0, upperBound: 6_500, ratePercent: 3.87 },
    { lowerBound: 6_500, upperBound: 17_000, ratePercent: 1.596 },
    { lowerBound: 17_000, upperBound: 60_000, ratePercent: 1.064 },
    { lowerBound: 60_000, upperBound: Infinity, ratePercent: 0.799 },
  ],
  /** Départements may charge `standard` until 31 March 2028. */
  departmentRatesPercent: { standard: 5, firstTimeBuyer: 4.5, reduced: 3.8 },
  municipalRatePercent: 1.2,
  /** The State's collection levy, a percentage of the département's tax. */
  collectionLevyPercent: 2.37,
  /** 0.70% plus its 2.14% collection levy, on the price excluding VAT. */
  newBuildTransferRatePercent: 0.71498,
  /** The contribution de sécurité immobilière. */
  registryRatePercent: 0.1,
  minRegistryFee: 15,
  /** A flat estimate of disbursements and formalities. */
  disbursements: 1_200,
} as const;
