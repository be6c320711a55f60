import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Files from 'lucide-react-native/icons/files';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImageOff from 'lucide-react-native/icons/image-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type { Tone } from '../../components';
import type { Stores } from '../../stores/openStores';
import { listFailedPhotos } from './listFailedPhotos';

interface SyncSummary {
  icon: LucideIcon;
  /** `warning` and `error` mark the states that `SyncBanner` shows. */
  tone: Tone;
  badgeLabel: MessageDescriptor;
  title: MessageDescriptor;
  description: MessageDescriptor;
}

const SYNCED: SyncSummary = {
  icon: Check,
  tone: 'success',
  badgeLabel: msg`Synced`,
  title: msg`Everything is synced`,
  description: msg`Your visits and photos are saved in your account.`,
};

const SYNCING: SyncSummary = {
  icon: RefreshCw,
  tone: 'neutral',
  badgeLabel: msg`Syncing`,
  title: msg`Syncing…`,
  description: msg`You can keep using the app meanwhile.`,
};

const SESSION_EXPIRED: SyncSummary = {
  icon: KeyRound,
  tone: 'warning',
  badgeLabel: msg`Sync paused`,
  title: msg`Sign in again to keep syncing`,
  description: msg`Your sign-in has expired. Everything is still on this phone.`,
};

const STORAGE_FULL: SyncSummary = {
  icon: HardDrive,
  tone: 'error',
  badgeLabel: msg`Sync paused`,
  title: msg`Storage full · sync is paused`,
  description: msg`Free up some space on this phone. Sync will resume by itself.`,
};

function summarizeOffline(pendingCount: number): SyncSummary {
  return {
    icon: CloudOff,
    tone: 'warning',
    badgeLabel: msg`Offline`,
    title:
      pendingCount === 0
        ? msg`Offline`
        : msg`Offline · ${plural(pendingCount, { one: '# change pending', other: '# changes pending' })}`,
    description: msg`Your changes are saved on this phone, and will be sent once it is back online.`,
  };
}

function summarizeUnreachable(pendingCount: number): SyncSummary {
  return {
    icon: CloudOff,
    // On a weak signal, a banner for each failed poll would keep moving the list.
    tone: pendingCount === 0 ? 'neutral' : 'warning',
    badgeLabel: msg`Sync paused`,
    title:
      pendingCount === 0
        ? msg`Can’t reach the server`
        : msg`Can’t reach the server · ${plural(pendingCount, { one: '# change pending', other: '# changes pending' })}`,
    description: msg`Your changes are saved on this phone. The app keeps trying to sync.`,
  };
}

function summarizeRejections(rejectionCount: number): SyncSummary {
  return {
    icon: CircleAlert,
    tone: 'error',
    badgeLabel: msg`To review`,
    title: msg`${plural(rejectionCount, { one: '# change was refused', other: '# changes were refused' })}`,
    description: msg`A refused change stays on this phone until you retry or discard it.`,
  };
}

function summarizeConflicts(visitCount: number): SyncSummary {
  return {
    icon: Files,
    tone: 'warning',
    badgeLabel: msg`To review`,
    title: msg`${plural(visitCount, { one: '# visit has two versions of a text', other: '# visits have two versions of a text' })}`,
    description: msg`The same text was edited on two phones. Both versions are kept.`,
  };
}

function summarizeFailedPhotos(photoCount: number): SyncSummary {
  return {
    icon: ImageOff,
    tone: 'error',
    badgeLabel: msg`To review`,
    title: msg`${plural(photoCount, { one: '# photo couldn’t be uploaded', other: '# photos couldn’t be uploaded' })}`,
    description: msg`Until it is uploaded, a photo is on this phone only.`,
  };
}

/** Describes the most pressing state of a signed-in phone's sync. Call it from an observer. */
export function summarizeSync({ sync, notebook }: Pick<Stores, 'sync' | 'notebook'>): SyncSummary {
  const pendingCount = sync.pendingChangeCount + sync.pendingPhotoCount;
  if (sync.status === 'sessionExpired') return SESSION_EXPIRED;
  if (sync.status === 'storageFailed') return STORAGE_FULL;
  if (sync.status === 'offline') return summarizeOffline(pendingCount);
  if (sync.status === 'unreachable' && pendingCount > 0) return summarizeUnreachable(pendingCount);
  if (sync.rejections.all.length > 0) return summarizeRejections(sync.rejections.all.length);
  if (sync.conflicts.visits.length > 0) return summarizeConflicts(sync.conflicts.visits.length);

  const failedPhotoCount = notebook.searches.flatMap(listFailedPhotos).length;
  if (failedPhotoCount > 0) return summarizeFailedPhotos(failedPhotoCount);
  if (sync.status === 'unreachable') return summarizeUnreachable(0);
  return sync.status === 'synced' ? SYNCED : SYNCING;
}
