import { observable, runInAction } from 'mobx';

import type { ZhuyinKey } from '../../core/zhuyin/keys';

const FLASH_DURATIONS_MS = { pressed: 100, wrong: 450 } as const;

type Flash = keyof typeof FLASH_DURATIONS_MS;

/** The observable, short-lived highlight of each key that was just pressed. */
export class KeyFlashes {
  private readonly flashes = observable.map<ZhuyinKey, Flash>();
  private readonly timeouts = new Map<ZhuyinKey, ReturnType<typeof setTimeout>>();

  readonly getFlash = (key: ZhuyinKey): Flash | undefined => this.flashes.get(key);

  flashKey(key: ZhuyinKey, flash: Flash): void {
    const clearFlash = () => runInAction(() => this.flashes.delete(key));
    clearTimeout(this.timeouts.get(key));
    this.timeouts.set(key, setTimeout(clearFlash, FLASH_DURATIONS_MS[flash]));
    runInAction(() => this.flashes.set(key, flash));
  }
}
