import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { Banner, useAnnouncement } from '../../components';
import type { SignInFailure } from '../../stores/AccountStore';
import { describeFailure, type RefusalMessages } from './describeFailure';

/** The failures that `SyncBanner` also shows as warnings. The others are errors. */
const WARNING_ICONS: Partial<Record<SignInFailure['kind'], LucideIcon>> = {
  unreachable: CloudOff,
  sessionExpired: KeyRound,
};

interface FailureBannerProps {
  failure: SignInFailure;
  refusalMessages?: RefusalMessages;
  /** Compact buttons. */
  children?: ReactNode;
}

export function FailureBanner({
  failure,
  refusalMessages,
  children,
}: FailureBannerProps): ReactNode {
  const { t } = useLingui();
  const message = describeFailure(failure, refusalMessages);
  const title = t(message.title);
  const description = t(message.description);
  const warningIcon = WARNING_ICONS[failure.kind];

  useAnnouncement(`${title}. ${description}`);

  return (
    <Banner
      icon={warningIcon ?? CircleAlert}
      tone={warningIcon ? 'warning' : 'error'}
      title={title}
      description={description}
    >
      {children}
    </Banner>
  );
}
