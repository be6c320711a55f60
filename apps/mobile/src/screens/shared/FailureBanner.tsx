import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Banner, useAnnouncement } from '../../components';
import type { SignInFailure } from '../../stores/AccountStore';
import { describeFailure, type RefusalMessages } from './describeFailure';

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
  const isUnreachable = failure.kind === 'unreachable';

  useAnnouncement(`${title}. ${description}`);

  return (
    <Banner
      icon={isUnreachable ? CloudOff : CircleAlert}
      tone={isUnreachable ? 'warning' : 'error'}
      title={title}
      description={description}
    >
      {children}
    </Banner>
  );
}
