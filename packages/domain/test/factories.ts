import {
  type Article,
  DEFAULT_VISIT_FIELDS,
  type SearchFields,
  type Visit,
  type VisitFields,
  type VisitFormValues,
} from '../src';

export function buildSearchFields(overrides: Partial<SearchFields> = {}): SearchFields {
  return {
    title: 'Our flat in Lyon',
    goal: 'buy',
    city: null,
    budget: null,
    targetArea: null,
    currency: 'EUR',
    ...overrides,
  };
}

export function buildVisitFields(overrides: Partial<VisitFields> = {}): VisitFields {
  return {
    ...DEFAULT_VISIT_FIELDS,
    addressLabel: 'Rue Bonnand',
    listingType: 'sale',
    price: 245_000,
    areaM2: 48,
    floor: 3,
    rooms: 2,
    visitedAt: '2027-01-05T10:00:00.000Z',
    ...overrides,
  };
}

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    ...buildVisitFields(),
    id: 'visit',
    searchId: 'search',
    createdBy: 'user',
    checklist: {},
    textConflicts: [],
    updatedAt: 0,
    ...overrides,
  };
}

/** Returns the fields of `buildVisitFields` as they are typed in the Visit editor. */
export function buildVisitFormValues(overrides: Partial<VisitFormValues> = {}): VisitFormValues {
  return {
    ...buildVisitFields(),
    price: '245000',
    areaM2: '48',
    floor: '3',
    rooms: '2',
    bedrooms: '',
    contactName: '',
    contactPhone: '',
    listingUrl: '',
    monthlyCharges: '',
    annualPropertyTax: '',
    renovationCost: '',
    ...overrides,
  };
}

export function buildArticle(overrides: Partial<Article> = {}): Article {
  return {
    id: 'moving-day',
    locale: 'en',
    stage: 'before',
    title: 'Planning the move',
    bodyMarkdown: 'Book the van early.',
    publishedAt: '2027-01-02T09:00:00.000Z',
    ...overrides,
  };
}
