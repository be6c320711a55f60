import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Card, Divider, Icon, Text } from '../../components';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { narrowTokens } from './markdown';
import { MarkdownTable } from './MarkdownTable';
import { MarkdownText } from './MarkdownText';

export function MarkdownBody({ markdown }: { markdown: string }): ReactNode {
  const styles = useStyles();
  const tokens = useMemo(() => narrowTokens(lexer(markdown.trim())), [markdown]);
  const leadParagraph = tokens[0]?.type === 'paragraph' ? tokens[0] : null;

  return (
    <View style={styles.blocks}>
      {leadParagraph && (
        <MarkdownText tokens={leadParagraph.tokens} color="textSecondary" style={styles.lead} />
      )}
      <Blocks tokens={leadParagraph ? tokens.slice(1) : tokens} />
    </View>
  );
}

function Blocks({ tokens }: { tokens: Token[] }): ReactNode {
  return narrowTokens(tokens).map((token, index) => <Block key={index} token={token} />);
}

function Block({ token }: { token: MarkedToken }): ReactNode {
  const styles = useStyles();
  switch (token.type) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <MarkdownText
            tokens={token.tokens}
            role="heading"
            variant={token.depth <= 2 ? 'heading' : 'header'}
          />
        </View>
      );
    case 'paragraph':
    case 'text':
      return <MarkdownText tokens={token.tokens ?? [token]} style={styles.prose} />;
    case 'list':
      return <List list={token} />;
    case 'blockquote':
      return (
        <View style={[styles.blocks, styles.quote]}>
          <Blocks tokens={token.tokens} />
        </View>
      );
    case 'table':
      return <MarkdownTable table={token} />;
    case 'code':
      return (
        <Card>
          <Text isTabular>{token.text}</Text>
        </Card>
      );
    case 'html':
      return <Text style={styles.prose}>{token.text.trim()}</Text>;
    case 'hr':
      return <Divider />;
    default:
      // Blank lines and link definitions have no text, and `List` draws the task markers.
      return null;
  }
}

function List({ list }: { list: Tokens.List }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {list.items.map((item, index) => (
        <View key={index} style={styles.listItem}>
          {item.task ? (
            <View style={styles.taskMarker}>
              <Icon icon={item.checked ? SquareCheck : Square} size={17} color="primary" />
            </View>
          ) : (
            <Text
              aria-hidden={!list.ordered}
              color="primary"
              weight="semibold"
              isTabular
              style={[styles.prose, styles.marker]}
            >
              {list.ordered ? `${Number(list.start) + index}.` : '•'}
            </Text>
          )}
          <View style={[styles.list, styles.itemContent]}>
            <Blocks tokens={item.tokens} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  blocks: { gap: SPACING.lg },
  lead: { fontSize: 18, lineHeight: 27 },
  prose: { fontSize: 16, lineHeight: 25 },
  heading: { marginTop: SPACING.md, marginBottom: -SPACING.xs },
  quote: {
    marginVertical: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.primaryContainer,
  },
  list: { gap: SPACING.sm },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  marker: { minWidth: SPACING.md },
  taskMarker: { paddingTop: SPACING.xs },
  itemContent: { flex: 1 },
}));
