import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ChecklistCategoryId, ChecklistItemId } from '@property-visit-notes/domain';

export const CHECKLIST_CATEGORY_LABELS: Record<ChecklistCategoryId, MessageDescriptor> = {
  rooms: msg`In every room`,
  water: msg`Kitchen and bathroom`,
  energy: msg`Wiring and heating`,
  building: msg`The building`,
  dailyLife: msg`Day to day`,
  paperwork: msg`Ask before leaving`,
};

interface ChecklistItemLabels {
  /** The statement to check, which is true when the item passed. */
  passed: MessageDescriptor;
  /** Names the problem, for a list of failed items. */
  failed: MessageDescriptor;
}

export const CHECKLIST_ITEM_LABELS: Record<ChecklistItemId, ChecklistItemLabels> = {
  damp: { passed: msg`Dry walls, without mould`, failed: msg`Damp or mould` },
  cracks: { passed: msg`Sound walls, floors and ceilings`, failed: msg`Cracks or sagging` },
  windows: { passed: msg`Windows close tightly`, failed: msg`Windows in poor condition` },
  noise: { passed: msg`Quiet with the windows open`, failed: msg`Noisy with the windows open` },
  signal: {
    passed: msg`Good phone signal and broadband`,
    failed: msg`Poor phone signal or broadband`,
  },
  waterPressure: {
    passed: msg`Hot water and good pressure`,
    failed: msg`Little hot water or low pressure`,
  },
  drains: { passed: msg`Pipes are dry and drain well`, failed: msg`Leaks or slow drains` },
  ventilation: { passed: msg`Ventilation works`, failed: msg`Poor ventilation` },
  fuseBox: { passed: msg`Fuse box has 30 mA protection`, failed: msg`Fuse box needs updating` },
  sockets: { passed: msg`Enough earthed sockets`, failed: msg`Too few earthed sockets` },
  heating: {
    passed: msg`Heating works and is serviced`,
    failed: msg`Heating faulty or not serviced`,
  },
  roof: { passed: msg`Roof in good condition`, failed: msg`Roof needs work` },
  facade: { passed: msg`Outside walls in good condition`, failed: msg`Outside walls need work` },
  cellar: { passed: msg`Dry cellar and attic`, failed: msg`Damp in the cellar or attic` },
  surroundings: {
    passed: msg`Well-kept entrance and surroundings`,
    failed: msg`Neglected entrance or surroundings`,
  },
  appliances: { passed: msg`Supplied appliances work`, failed: msg`Faulty appliances` },
  locks: {
    passed: msg`Secure door, locks and shutters`,
    failed: msg`Weak door, locks or shutters`,
  },
  pests: { passed: msg`Free of pests`, failed: msg`Signs of pests` },
  diagnostics: {
    passed: msg`Energy and safety reports are in order`,
    failed: msg`Energy or safety reports missing or worrying`,
  },
  area: {
    passed: msg`Measured area matches the listing`,
    failed: msg`Area differs from the listing`,
  },
  runningCosts: {
    passed: msg`Reasonable bills, charges and tax`,
    failed: msg`High bills, charges or tax`,
  },
  plannedWorks: { passed: msg`No major works planned`, failed: msg`Major works planned` },
  permits: {
    passed: msg`Permits and easements are clear`,
    failed: msg`Doubt about permits or easements`,
  },
  rentCap: { passed: msg`Rent is within any local cap`, failed: msg`Rent above the local cap` },
  rentalCharges: { passed: msg`Charges are itemised`, failed: msg`Unclear charges` },
  deposit: {
    passed: msg`Deposit and fees within legal limits`,
    failed: msg`Deposit or fees too high`,
  },
};
