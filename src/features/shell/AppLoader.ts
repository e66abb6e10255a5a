import { action, makeObservable, observableRef } from 'mobx';

import type { Services } from '../../services/services';
import { openStores, type Stores } from '../../storage/stores';

type LoadResult = { readonly stores: Stores } | { readonly error: unknown };

/** Opens the stores and loads the fonts. It starts on construction, before React renders. */
export class AppLoader {
  /** Null while loading. */
  result: LoadResult | null = null;

  constructor(readonly services: Services) {
    makeObservable<this, 'setResult'>(this, { result: observableRef, setResult: action });
    this.startLoading();
  }

  readonly startLoading = (): void => {
    this.setResult(null);
    Promise.all([openStores(this.services), this.tryLoadFonts()]).then(
      ([stores]) => this.setResult({ stores }),
      (error: unknown) => this.setResult({ error }),
    );
  };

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
  }
}
