import { type Article, LOCALES } from '@property-visit-notes/domain';

const BODY_MARKDOWN = `
An editor may write **bold**, *italic*, ***both***, ~~struck~~ and \`code\`, Q&amp;A, 2 \\* 3, and a\\
line break.

# Heading 1

## Heading 2 with a [link][rule]

### Heading 3

An [HTTPS link](https://example.com), a bare one, https://example.com/a/very/long/address/without/any/space,
and an [HTTP link](http://example.com). ![An image’s description](https://example.com/plan.png) and <b>HTML</b>.

- Roof
  - Gutters
    1. North side
    2. South side
- Cellar

9. Offer
10. Deed

* [x] Book the van
* [ ] Read the meters

> A quote with a list:
>
> - keys
> - badges

---

| Left | Centre | Right | Fourth | Fifth |
| :-- | :-: | --: | --- | --- |
| **Furnished** | Two months | €1,700 | Yes | No |

\`\`\`
yield = rent × 12 ÷ price
\`\`\`

<div class="note">An HTML block</div>

[rule]: https://example.com/rule
`;

/** One article with every Markdown token, in the same words for each locale. */
export const EDITOR_ARTICLES: readonly Article[] = LOCALES.map((locale) => ({
  id: `markdown-${locale}`,
  locale,
  stage: 'before',
  title: 'Every Markdown token, under a title that takes several lines',
  bodyMarkdown: BODY_MARKDOWN,
  publishedAt: '2025-03-14T10:00:00.000Z',
}));
