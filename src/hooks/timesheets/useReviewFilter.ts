import { useState } from 'react';

export interface ReviewFilter<Item> {
  items: Item[];
  isActive: boolean;
  /** Undefined when no item needs a review. */
  toggle: (() => void) | undefined;
}

/** Narrows a timesheet's rows to those that its "To review" figure counts, while there are any. */
export function useReviewFilter<Item>(
  allItems: Item[],
  needsReview: (item: Item) => boolean,
): ReviewFilter<Item> {
  const [isRequested, setIsRequested] = useState(false);
  const matches = allItems.filter(needsReview);
  const isActive = isRequested && matches.length > 0;
  return {
    items: isActive ? matches : allItems,
    isActive,
    toggle: matches.length > 0 ? () => setIsRequested(!isRequested) : undefined,
  };
}
