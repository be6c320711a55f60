import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { type ListingFill, MAX_LISTING_TEXT_LENGTH } from '@property-visit-notes/domain';

import type { Tone } from '../../components';
import { getFormatters } from '../../i18n/formatters';

export interface ListingFillMessage {
  text: string;
  tone: Tone;
}

function selectMessage(fill: ListingFill, limit: string): MessageDescriptor {
  const { outcome, otherCurrency, hasOtherListingType } = fill;
  if (otherCurrency)
    return msg`The price was left out: it is in ${otherCurrency}, and this search uses another currency.`;
  if (hasOtherListingType)
    return msg`The price was left out: this listing does not match your choice of sale or rent.`;
  switch (outcome) {
    case 'filled':
      return msg`Filled in. Check the marked fields.`;
    case 'empty':
      return msg`Nothing to paste. Copy the listing’s text, then tap here and allow pasting.`;
    case 'tooLong':
      return msg`The copied text is over ${limit} characters. Copy only the listing.`;
    case 'nothingFound':
      return msg`No details found in the copied text. Copy the listing’s title and description.`;
    case 'linkOnly':
      return msg`The link is kept. To fill in the rest, copy the listing’s text and tap here again.`;
    case 'nothingFillable':
      return msg`Nothing changed: the fields in this listing are already filled in.`;
  }
}

export function describeListingFill(i18n: I18n, fill: ListingFill): ListingFillMessage {
  const limit = getFormatters(i18n.locale).formatNumber(MAX_LISTING_TEXT_LENGTH);
  const isComplete = fill.outcome === 'filled' && !fill.otherCurrency && !fill.hasOtherListingType;
  return { text: i18n._(selectMessage(fill, limit)), tone: isComplete ? 'success' : 'warning' };
}
