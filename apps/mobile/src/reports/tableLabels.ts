import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { LISTING_TYPE_LABELS, VISIT_STATUS_LABELS, VISIT_TEXT_LABELS } from '../i18n/labels';
import type { TableLabelId } from './buildVisitTable';

export const TABLE_LABELS: Record<TableLabelId, MessageDescriptor> = {
  ...LISTING_TYPE_LABELS,
  ...VISIT_STATUS_LABELS,
  ...VISIT_TEXT_LABELS,
  addressLabel: msg`Address`,
  score: msg`Score`,
  status: msg`Status`,
  visitedAt: msg`Visit date`,
  listingType: msg`Listing type`,
  price: msg`Price or monthly rent`,
  areaM2: msg`Area`,
  pricePerM2: msg`Price per m²`,
  rooms: msg`Rooms`,
  bedrooms: msg`Bedrooms`,
  floor: msg`Floor`,
  energyClass: msg`Energy class`,
  monthlyCharges: msg`Monthly charges`,
  areChargesIncluded: msg`Charges included`,
  annualPropertyTax: msg`Yearly property tax`,
  renovationCost: msg`Works`,
  totalCost: msg`Estimated total cost`,
  contactName: msg`Contact name`,
  contactPhone: msg`Contact phone`,
  listingUrl: msg`Listing link`,
  yes: msg`Yes`,
  no: msg`No`,
};
