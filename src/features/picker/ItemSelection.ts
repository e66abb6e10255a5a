import { action, makeObservable, observable } from 'mobx';

import { formatLocalDate } from '../../core/records/localDate';
import type { PracticeHistory } from '../../core/records/practiceHistory';
import { MAX_SESSION_ITEMS } from '../../core/records/session';
import { sortByReviewNeed } from '../../core/review/reviewQueue';
import type { CustomItem } from '../../core/words/customItem';
import { type CheckedState, getGroupCheckedState } from '../../ui/checkedState';

/** The items chosen for a custom session, up to `MAX_SESSION_ITEMS`. */
export class ItemSelection {
  readonly itemIds = observable.set<string>();

  constructor(
    private readonly history: PracticeHistory,
    private readonly onLimitReached: () => void,
  ) {
    makeObservable(this, { toggleItems: action });
  }

  getCheckedState(items: readonly CustomItem[]): CheckedState {
    return getGroupCheckedState(this.listSelected(items).length, items.length);
  }

  /** Deselects `items` if any is selected. Otherwise selects as many as fit, missed and due first. */
  toggleItems(items: readonly CustomItem[]): void {
    const selectedItems = this.listSelected(items);
    const freeCount = MAX_SESSION_ITEMS - this.itemIds.size;
    if (selectedItems.length > 0) {
      for (const { id } of selectedItems) this.itemIds.delete(id);
    } else if (freeCount === 0) {
      this.onLimitReached();
    } else {
      const sortedItems = sortByReviewNeed(items, this.history, formatLocalDate(new Date()));
      for (const { id } of sortedItems.slice(0, freeCount)) this.itemIds.add(id);
    }
  }

  private listSelected(items: readonly CustomItem[]): CustomItem[] {
    const selectedIds = new Set(this.itemIds);
    return items.filter(({ id }) => selectedIds.has(id));
  }
}
