import { LOCALES } from '@property-visit-notes/domain';
import { SEED_ARTICLES } from '@property-visit-notes/seed-articles';
import { expect, test } from 'vitest';

import { getValue } from './support/actions';
import { describeContract } from './support/describeContract';

await describeContract('ArticleClient', (backend) => {
  test.each(LOCALES)('lists the starter articles in %s without an account', async (locale) => {
    const { articleClient } = backend.connectPhone();
    const expectedArticles = SEED_ARTICLES.filter((article) => article.locale === locale);

    const list = await getValue(articleClient.listArticles(locale, null));

    expect(new Set(list?.articles)).toEqual(new Set(expectedArticles));
  });

  test('returns null while the list matches the ETag', async () => {
    const { articleClient } = backend.connectPhone();
    const list = await getValue(articleClient.listArticles('en', null));

    expect(await getValue(articleClient.listArticles('en', list!.etag))).toBeNull();
  });

  test('returns the list for the ETag of another list', async () => {
    const { articleClient } = backend.connectPhone();
    const englishList = await getValue(articleClient.listArticles('en', null));

    expect(await getValue(articleClient.listArticles('fr', englishList!.etag))).not.toBeNull();
  });
});
