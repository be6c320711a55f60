import { useLingui } from '@lingui/react/macro';
import { foldText } from '@property-visit-notes/domain';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { IconTile, ListGroup, ListRow, useToast } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import type { VisitProps } from './VisitProps';

const TILE_SIZE = 40;

/** A street name alone matches many towns, so the search's city completes it. */
function buildMapQuery(addressLabel: string, city: string | null): string {
  if (!city || foldText(addressLabel).includes(foldText(city))) return addressLabel;
  return `${addressLabel}, ${city}`;
}

// The URL constructor throws on some links that the visit schema accepts.
function getHost(url: string): string | undefined {
  return url.split(/[/?#]/)[2];
}

/** The rows that open another app. */
export const LinksCard = observer(function LinksCard({
  search,
  visit: { addressLabel, contactPhone, listingUrl },
}: VisitProps): ReactNode {
  const { t } = useLingui();
  const { externalApps } = useServices();
  const showToast = useToast();
  const { run: openApp } = useAsyncAction(
    (_signal, sendRequest: () => Promise<void>, failureMessage: string) =>
      sendRequest().catch(() => showToast(failureMessage)),
  );
  const mapQuery = buildMapQuery(addressLabel, search.record.city);

  return (
    <ListGroup>
      {contactPhone ? (
        <ListRow
          leading={<IconTile icon={Phone} size={TILE_SIZE} />}
          title={t`Call`}
          subtitle={contactPhone}
          onPress={() =>
            openApp(
              () => externalApps.dialPhoneNumber(contactPhone),
              t`The call could not be started.`,
            )
          }
        />
      ) : null}
      <ListRow
        leading={<IconTile icon={MapPin} size={TILE_SIZE} />}
        title={t`Show on the map`}
        onPress={() =>
          openApp(() => externalApps.openMap(mapQuery), t`No maps app could be opened.`)
        }
      />
      {listingUrl ? (
        <ListRow
          leading={<IconTile icon={Link} size={TILE_SIZE} />}
          title={t`Open the listing`}
          subtitle={getHost(listingUrl)}
          onPress={() =>
            openApp(() => externalApps.openWebPage(listingUrl), t`The listing could not be opened.`)
          }
        />
      ) : null}
    </ListGroup>
  );
});
