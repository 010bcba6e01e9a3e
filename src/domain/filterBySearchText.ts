import { createSearchKey } from './text';

/** Apostrophes separate words, because iOS types a curly one where a roster has a straight one. */
const WORD_SEPARATOR_PATTERN = /[\s'’,-]+/;

/** Keeps the `items` whose text contains every word of `searchText`, in any order. */
export function filterBySearchText<T>(
  items: T[],
  searchText: string,
  getText: (item: T) => string,
): T[] {
  if (searchText === '') return items;
  const words = createSearchKey(searchText).split(WORD_SEPARATOR_PATTERN);
  return items.filter((item) => {
    const searchKey = createSearchKey(getText(item));
    return words.every((word) => searchKey.includes(word));
  });
}
