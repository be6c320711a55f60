import {
  DEFAULT_CURRENCY,
  DEFAULT_VISIT_FIELDS,
  getDefaultListingType,
  type Photo,
  type Priority,
  type Visit,
  type VisitRatings,
} from '@property-visit-notes/domain';
import type { RemoteChanges } from '@property-visit-notes/protocol';
import { omit, pick, zipObject } from 'es-toolkit';

import type {
  IllustrationName,
  SampleInvitation,
  SampleMember,
  SampleSearch,
  SampleVisit,
} from './sampleTypes';

const ILLUSTRATION_SIZE = { width: 1200, height: 800 };

export interface SampleRecords extends Omit<
  RemoteChanges,
  'syncTimestamp' | 'tombstones' | 'photos'
> {
  photos: { photo: Photo; illustration: IllustrationName }[];
  invitations: SampleInvitation[];
}

function buildPriorities(member: SampleMember, criterionIds: string[]): Priority[] {
  return criterionIds.map((criterionId, index) => ({
    criterionId,
    userId: member.userId,
    weight: member.weights[index] ?? 0,
    minimumStars: member.minimumStarsByCriterionId?.[criterionId] ?? null,
    updatedAt: 0,
  }));
}

function buildVisit(search: SampleSearch, visit: SampleVisit): Visit {
  return {
    ...DEFAULT_VISIT_FIELDS,
    searchId: search.id,
    createdBy: search.owner.userId,
    listingType: getDefaultListingType(search.goal),
    checklist: {},
    textConflicts: [],
    updatedAt: 0,
    ...omit(visit, ['illustrations', 'starsByUserId']),
  };
}

function buildRatings(visit: SampleVisit, criterionIds: string[]): VisitRatings[] {
  return Object.entries(visit.starsByUserId).map(([userId, stars]) => ({
    visitId: visit.id,
    userId,
    stars: zipObject(criterionIds, stars),
    updatedAt: 0,
  }));
}

function buildPhotos(search: SampleSearch, visit: SampleVisit): SampleRecords['photos'] {
  return visit.illustrations.map((illustration, index) => ({
    illustration,
    photo: {
      ...ILLUSTRATION_SIZE,
      id: `${visit.id}-${index + 1}`,
      searchId: search.id,
      visitId: visit.id,
      createdBy: visit.createdBy ?? search.owner.userId,
      remoteKey: null,
      takenAt: new Date(Date.parse(search.createdAt) + index).toISOString(),
      updatedAt: 0,
    },
  }));
}

export function buildSampleRecords(search: SampleSearch): SampleRecords {
  const { id: searchId, owner, relatives = [], criterionNamesById, visits } = search;
  const members = [owner, ...relatives];
  const criterionIds = Object.keys(criterionNamesById);
  return {
    search: {
      ...pick(search, ['id', 'title', 'goal', 'city', 'budget', 'targetArea', 'createdAt']),
      ownerId: owner.userId,
      currency: DEFAULT_CURRENCY,
      updatedAt: 0,
    },
    members: members.map(({ userId, displayName }, index) => ({
      userId,
      displayName,
      role: userId === owner.userId ? 'owner' : 'member',
      joinedAt: new Date(Date.parse(search.createdAt) + index).toISOString(),
      isActive: true,
    })),
    criteria: Object.entries(criterionNamesById).map(([id, name], order) => ({
      id,
      searchId,
      name,
      order,
      createdBy: owner.userId,
      updatedAt: 0,
    })),
    priorities: members.flatMap((member) => buildPriorities(member, criterionIds)),
    visits: visits.map((visit) => buildVisit(search, visit)),
    ratings: visits.flatMap((visit) => buildRatings(visit, criterionIds)),
    photos: visits.flatMap((visit) => buildPhotos(search, visit)),
    invitations: search.invitations ?? [],
  };
}
