import type { Article, ArticleStage } from '@property-visit-notes/domain';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplets from 'lucide-react-native/icons/droplets';
import FileSearch from 'lucide-react-native/icons/file-search';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Scale from 'lucide-react-native/icons/scale';
import Signature from 'lucide-react-native/icons/signature';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';

import type { IllustrationName } from '../../components';

interface ArticleArtwork {
  icon: LucideIcon;
  illustration: IllustrationName;
}

/** Keyed by a starter article's id without its locale suffix. */
const ARTWORK_BY_SLUG = new Map<string, ArticleArtwork>([
  ['budget', { icon: Wallet, illustration: 'house' }],
  ['diagnostics', { icon: FileSearch, illustration: 'facade' }],
  ['rental-application', { icon: FolderCheck, illustration: 'bedroom' }],
  ['selling', { icon: Tag, illustration: 'livingRoomGreen' }],
  ['first-ten-minutes', { icon: DoorOpen, illustration: 'livingRoomClay' }],
  ['damp-and-cracks', { icon: Droplets, illustration: 'house' }],
  ['wiring-and-heating', { icon: PlugZap, illustration: 'kitchen' }],
  ['questions', { icon: MessageCircle, illustration: 'facade' }],
  ['deciding', { icon: Scale, illustration: 'kitchen' }],
  ['co-ownership', { icon: Building, illustration: 'facade' }],
  ['offer', { icon: Signature, illustration: 'livingRoomGreen' }],
  ['lease', { icon: KeyRound, illustration: 'bedroom' }],
]);

const ILLUSTRATIONS_BY_STAGE: Record<ArticleStage, IllustrationName> = {
  before: 'house',
  during: 'livingRoomClay',
  after: 'kitchen',
};

/** An editor's article has no artwork of its own, so it gets its stage's. */
export function getArticleArtwork({ id, locale, stage }: Article): ArticleArtwork {
  const slug = id.replace(new RegExp(`-${locale}$`), '');
  return (
    ARTWORK_BY_SLUG.get(slug) ?? { icon: BookOpen, illustration: ILLUSTRATIONS_BY_STAGE[stage] }
  );
}
