import { observable, runInAction } from 'mobx';

import type { ZhuyinKey } from '../../core/zhuyin/keys';

const FLASH_DURATIONS_MS = { pressed: 100, wrong: 450 } as const;

type Flash = keyof typeof FLASH_DURATIONS_MS;
export type KeyHighlight = Flash | 'expected';

/** May read MobX observables. Each key tracks its own result. */
export type HighlightGetter = (key: ZhuyinKey) => KeyHighlight | undefined;

/** The highlight of each key. MobX tracks each map entry, so a change notifies only its key. */
export class KeyHighlights {
  private readonly flashes = observable.map<ZhuyinKey, Flash>();
  /** Has at most one entry. */
  private readonly expectedKeys = observable.map<ZhuyinKey, 'expected'>();
  private readonly timeouts = new Map<ZhuyinKey, ReturnType<typeof setTimeout>>();
  private expectedKey: ZhuyinKey | undefined;

  readonly getHighlight = (key: ZhuyinKey): KeyHighlight | undefined =>
    this.expectedKeys.get(key) ?? this.flashes.get(key);

  flashKey(key: ZhuyinKey, flash: Flash): void {
    const clearFlash = () => runInAction(() => this.flashes.delete(key));
    clearTimeout(this.timeouts.get(key));
    this.timeouts.set(key, setTimeout(clearFlash, FLASH_DURATIONS_MS[flash]));
    runInAction(() => this.flashes.set(key, flash));
  }

  /** Highlights `key` until the next call. */
  setExpectedKey(key: ZhuyinKey | undefined): void {
    if (key === this.expectedKey) return;
    runInAction(() => {
      if (this.expectedKey) this.expectedKeys.delete(this.expectedKey);
      if (key) this.expectedKeys.set(key, 'expected');
    });
    this.expectedKey = key;
  }
}
