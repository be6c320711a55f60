import { pickBy } from 'es-toolkit';

import { DEFAULT_VISIT_FIELDS, type VisitFields } from '../entities/visit';
import type { QuantityType } from '../parsing/parseNumber';
import type { VisitFormValues } from './visitForm';

type KnownVisitFields = Partial<VisitFields> & Pick<VisitFields, 'listingType' | 'visitedAt'>;

/** Returns `knownFields` as the Visit editor shows them. A missing field is blank. */
export function formatVisitFormValues(
  knownFields: KnownVisitFields,
  formatNumber: (value: number | null, quantityType: QuantityType) => string,
): VisitFormValues {
  const fields = { ...DEFAULT_VISIT_FIELDS, ...knownFields };
  return {
    addressLabel: fields.addressLabel ?? '',
    listingType: fields.listingType,
    price: formatNumber(fields.price ?? null, 'amount'),
    areaM2: formatNumber(fields.areaM2 ?? null, 'area'),
    floor: formatNumber(fields.floor ?? null, 'integer'),
    rooms: formatNumber(fields.rooms ?? null, 'integer'),
    bedrooms: formatNumber(fields.bedrooms, 'integer'),
    visitedAt: fields.visitedAt,
    contactName: fields.contactName ?? '',
    contactPhone: fields.contactPhone ?? '',
    pros: fields.pros,
    cons: fields.cons,
    notes: fields.notes,
    coverPhotoId: fields.coverPhotoId,
    status: fields.status,
    listingUrl: fields.listingUrl ?? '',
    energyClass: fields.energyClass,
    monthlyCharges: formatNumber(fields.monthlyCharges, 'amount'),
    areChargesIncluded: fields.areChargesIncluded,
    annualPropertyTax: formatNumber(fields.annualPropertyTax, 'amount'),
    renovationCost: formatNumber(fields.renovationCost, 'amount'),
  };
}

interface VisitFormEdit {
  values: VisitFormValues;
  baseValues: VisitFormValues;
}

/** Takes `savedValues` for the unedited fields. An edited field keeps its value and its base value. */
export function rebaseVisitFormEdit(
  { values, baseValues }: VisitFormEdit,
  savedValues: VisitFormValues,
): VisitFormEdit {
  const isEdited = (_value: unknown, field: keyof VisitFormValues): boolean =>
    values[field] !== baseValues[field];
  return {
    values: { ...savedValues, ...pickBy(values, isEdited) },
    baseValues: { ...savedValues, ...pickBy(baseValues, isEdited) },
  };
}
