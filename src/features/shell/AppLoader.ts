import { action, makeObservable, observableRef } from 'mobx';

import { LongTask } from '../../core/scheduling/LongTask';
import type { Services } from '../../services/services';
import { openStores, type Stores } from '../../storage/stores';
import { applyLanguage } from './languageSync';

/** A shorter load keeps the splash screen, so that a progress bar does not flash. */
const PROGRESS_DELAY_MS = 400;

type LoadResult = { readonly stores: Stores } | { readonly error: unknown };

/** Opens the stores and loads the fonts and language. It starts on construction, before React renders. */
export class AppLoader {
  /** Null while loading. */
  result: LoadResult | null = null;
  /** Null unless loading has taken more than `PROGRESS_DELAY_MS`. */
  progressRatio: number | null = null;

  constructor(readonly services: Services) {
    makeObservable<this, 'setResult'>(this, {
      result: observableRef,
      progressRatio: observableRef,
      setResult: action,
    });
    this.startLoading();
  }

  readonly startLoading = (): void => {
    this.setResult(null);
    const startedAtMs = performance.now();
    const onProgress = action((ratio: number) => {
      if (performance.now() - startedAtMs > PROGRESS_DELAY_MS) this.progressRatio = ratio;
    });
    Promise.all([
      this.openStoresAndLanguage(new LongTask({ onProgress })),
      this.tryLoadFonts(),
    ]).then(
      ([stores]) => this.setResult({ stores }),
      (error: unknown) => this.setResult({ error }),
    );
  };

  /** If the stores fail to open, the error is shown in the device's language. */
  private async openStoresAndLanguage(task: LongTask): Promise<Stores> {
    let stores: Stores | undefined;
    try {
      stores = await openStores(this.services, task);
      return stores;
    } finally {
      await applyLanguage(stores?.settings.current.language ?? null, this.services);
    }
  }

  /** After a failure, the app opens with the system's fonts. */
  private async tryLoadFonts(): Promise<void> {
    try {
      await this.services.loadFonts();
    } catch (error) {
      console.warn('The bundled fonts could not be loaded:', error);
    }
  }

  private setResult(result: LoadResult | null): void {
    this.result = result;
    this.progressRatio = null;
  }
}
