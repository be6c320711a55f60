import type { MarkedToken, Token } from 'marked';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { FONT_FAMILIES } from '../../theme';
import { getPlainText, narrowTokens, parseHttpsUrl } from './markdown';

type TextProps = ComponentProps<typeof Text>;

/** The props that a nested `Text` must repeat, since it inherits none. */
type TextAppearance = Pick<TextProps, 'variant' | 'color' | 'style'>;

/** Renders inline tokens as one native text. */
export function MarkdownText({ tokens, ...textProps }: TextProps & { tokens: Token[] }): ReactNode {
  const { variant, color, style } = textProps;
  return (
    <Text {...textProps}>
      {narrowTokens(tokens).map((token, index) => (
        <InlineToken key={index} token={token} variant={variant} color={color} style={style} />
      ))}
    </Text>
  );
}

function InlineToken({ token, ...appearance }: TextAppearance & { token: MarkedToken }): ReactNode {
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return (
        <MarkdownText
          {...appearance}
          tokens={token.tokens}
          style={[appearance.style, styles[token.type]]}
        />
      );
    case 'link':
      return <Link {...appearance} tokens={token.tokens} url={parseHttpsUrl(token.href)} />;
    default:
      return getPlainText(token);
  }
}

function Link({
  tokens,
  url,
  ...appearance
}: TextAppearance & { tokens: Token[]; url: string | null }): ReactNode {
  const { externalApps } = useServices();
  const openLink = useAsyncAction((_signal, httpsUrl: string) =>
    externalApps.openWebPage(httpsUrl),
  );
  if (url === null) return <MarkdownText {...appearance} tokens={tokens} />;

  return (
    <MarkdownText
      {...appearance}
      tokens={tokens}
      role="link"
      color="primary"
      style={[appearance.style, styles.link]}
      onPress={() => openLink.run(url)}
    />
  );
}

const styles = StyleSheet.create({
  strong: { fontFamily: FONT_FAMILIES.semibold },
  em: { fontFamily: FONT_FAMILIES.italic },
  del: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
});
