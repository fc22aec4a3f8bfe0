import { type ReactNode, useState } from 'react';

import type { SearchEntry } from '@/modules/search-index/search-index';
import { buildAppLink } from '@/shared/links/app-link';

import { deliverLink } from '../phone/incoming-links';
import { browserSearchIndex } from '../phone/search-index';
import { TextForm } from './text-form';

const MAX_RESULT_COUNT = 8;

export function SearchSection(): ReactNode {
  const [results, setResults] = useState<SearchEntry[] | null>(null);

  async function searchPhone(query: string): Promise<void> {
    const entries = await browserSearchIndex.list();
    const matches = entries.filter(({ title, mainIngredients }) =>
      [title, ...mainIngredients].join(' ').toLowerCase().includes(query.trim().toLowerCase()),
    );
    setResults(matches.slice(0, MAX_RESULT_COUNT));
  }

  return (
    <section>
      <h2>Search the phone</h2>
      <TextForm
        label="Phone search"
        placeholder="A title or a main ingredient"
        submitLabel="Find"
        onSubmit={searchPhone}
      />
      {results?.length === 0 && <output>No results</output>}
      {results?.map(({ recipeId, title, mainIngredients }) => (
        <button
          key={recipeId}
          className="message"
          onClick={() => deliverLink(buildAppLink({ screen: 'recipe', recipeId }))}
        >
          <b>{title}</b> <span>{mainIngredients.join(', ')}</span>
        </button>
      ))}
    </section>
  );
}
