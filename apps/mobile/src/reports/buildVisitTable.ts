import {
  computePricePerM2,
  computeVisitTotalCost,
  type ListingType,
  type Search,
  type Visit,
  type VisitFields,
  type VisitStatus,
} from '@property-visit-notes/domain';

import type { SearchStore } from '../stores/SearchStore';
import type { Cell } from './serializeCsv';

type FactId = Exclude<keyof VisitFields, 'coverPhotoId'> | 'pricePerM2' | 'totalCost';
export type TableLabelId = FactId | ListingType | VisitStatus | 'score' | 'yes' | 'no';

export interface TableLabels {
  getLabel: (labelId: TableLabelId) => string;
  getMemberName: (userId: string) => string;
}

interface Column {
  header: string;
  getCell: (visit: Visit) => Cell;
}

function listFactColumns(search: Search, { getLabel }: TableLabels): Column[] {
  const { currency } = search;
  const createColumn = (factId: FactId, getCell: Column['getCell'], unit?: string): Column => ({
    header: unit ? `${getLabel(factId)} (${unit})` : getLabel(factId),
    getCell,
  });

  return [
    createColumn('status', (visit) => getLabel(visit.status)),
    createColumn('visitedAt', (visit) => new Date(visit.visitedAt)),
    createColumn('listingType', (visit) => getLabel(visit.listingType)),
    createColumn('price', (visit) => visit.price, currency),
    createColumn('areaM2', (visit) => visit.areaM2, 'm²'),
    createColumn('pricePerM2', computePricePerM2, currency),
    createColumn('rooms', (visit) => visit.rooms),
    createColumn('bedrooms', (visit) => visit.bedrooms),
    createColumn('floor', (visit) => visit.floor),
    createColumn('energyClass', (visit) => visit.energyClass),
    createColumn('monthlyCharges', (visit) => visit.monthlyCharges, currency),
    createColumn('areChargesIncluded', (visit) =>
      visit.listingType === 'rent' ? getLabel(visit.areChargesIncluded ? 'yes' : 'no') : null,
    ),
    createColumn('annualPropertyTax', (visit) => visit.annualPropertyTax, currency),
    createColumn('renovationCost', (visit) => visit.renovationCost, currency),
    createColumn(
      'totalCost',
      (visit) => computeVisitTotalCost(visit, search)?.amount ?? null,
      currency,
    ),
    ...(['pros', 'cons', 'notes', 'contactName', 'contactPhone', 'listingUrl'] as const).map(
      (field) => createColumn(field, (visit) => visit[field]),
    ),
  ];
}

function listScoreColumns(search: SearchStore, { getLabel, getMemberName }: TableLabels): Column[] {
  return search.everyoneProfile.memberProfiles.map(({ id, scoresByVisitId }) => ({
    header: `${getLabel('score')} (${getMemberName(id)})`,
    getCell: (visit) => scoresByVisitId.get(visit.id)?.score ?? null,
  }));
}

function listRatingColumns(search: SearchStore, { getMemberName }: TableLabels): Column[] {
  return search.everyoneProfile.memberProfiles.flatMap(({ id, ratingsByVisitId }) =>
    search.criteria.all.map((criterion): Column => ({
      header: `${criterion.name} (${getMemberName(id)})`,
      getCell: (visit) => ratingsByVisitId[visit.id]?.[criterion.id] ?? null,
    })),
  );
}

/** Returns a header row, then one row per visit in the order of the user's ranking. */
export function buildVisitTable(search: SearchStore, labels: TableLabels): Cell[][] {
  const columns: Column[] = [
    { header: labels.getLabel('addressLabel'), getCell: (visit) => visit.addressLabel },
    ...listScoreColumns(search, labels),
    ...listFactColumns(search.record, labels),
    ...listRatingColumns(search, labels),
  ];
  return [
    columns.map(({ header }) => header),
    ...search.ownProfile.rankedVisits.map(({ visit }) =>
      columns.map(({ getCell }) => getCell(visit)),
    ),
  ];
}
