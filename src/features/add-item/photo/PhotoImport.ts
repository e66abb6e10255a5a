import { xor } from 'es-toolkit/array/xor';
import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';

import { type Area, getCrop, narrowArea, WHOLE_AREA } from '../../../core/recognition/photoArea';
import type { Photo, PhotoImage } from '../../../services/photoPicker';
import type { TextRecognizer } from '../../../services/textRecognizer';
import { createPassages, type Passage } from './passages';

/** What the learner has chosen to read. */
interface ReadSettings {
  readonly area: Area;
  /** Clockwise, from 0 to 3. */
  readonly quarterTurnCount: number;
  readonly isVertical: boolean;
}

export type NoTextCause = 'engineFailed' | 'tooLong' | 'emptyPhoto' | 'emptyBox';

/** A longer picture is reduced so much that its text can become illegible. */
const MAX_LEGIBLE_ASPECT_RATIO = 4;
/** With more doubtful passages than this, the learner chooses before the review. */
const MAX_DOUBTFUL_FRACTION = 0.2;

/** One picked photo: the part that is shown, its text, and the passages that are checked. */
export class PhotoImport {
  settings: ReadSettings = { area: WHOLE_AREA, quarterTurnCount: 0, isVertical: false };
  /** The cropped and turned photo. Null while it is being prepared. */
  image: PhotoImage | null = null;
  passages: readonly Passage[] = [];
  checkedPassages: readonly Passage[] = [];
  /** Null unless the photo is being read. */
  progressRatio: number | null = 0;
  noTextCause: NoTextCause | null = null;
  private controller = new AbortController();

  constructor(
    private readonly photo: Photo,
    private readonly recognizer: TextRecognizer,
  ) {
    makeObservable<this, 'startReading' | 'finishReading'>(this, {
      settings: observableRef,
      image: observableRef,
      passages: observableRef,
      checkedPassages: observableRef,
      progressRatio: observable,
      noTextCause: observable,
      togglePassage: action,
      toggleAllPassages: action,
      startReading: action,
      finishReading: action,
    });
  }

  get isCropped(): boolean {
    return this.settings.area !== WHOLE_AREA;
  }

  get doubtfulCount(): number {
    return this.passages.filter(({ isDoubtful }) => isDoubtful).length;
  }

  get isWellRead(): boolean {
    const { length } = this.passages;
    return length > 0 && this.doubtfulCount <= MAX_DOUBTFUL_FRACTION * length;
  }

  readonly togglePassage = (passage: Passage): void => {
    this.checkedPassages = xor(this.checkedPassages, [passage]);
  };

  readonly toggleAllPassages = (): void => {
    this.checkedPassages = this.checkedPassages.length > 0 ? [] : this.passages;
  };

  /** `selection` is an area of `image`. */
  readonly selectArea = (selection: Area): void => {
    const { area, quarterTurnCount } = this.settings;
    void this.readPhoto({ area: narrowArea(area, quarterTurnCount, selection) });
  };

  readonly showWholePhoto = (): void => void this.readPhoto({ area: WHOLE_AREA });

  readonly turnPhoto = (): void =>
    void this.readPhoto({ quarterTurnCount: (this.settings.quarterTurnCount + 1) % 4 });

  readonly toggleDirection = (): void =>
    void this.readPhoto({ isVertical: !this.settings.isVertical });

  /** Applies `changes` and reads the photo. Resolves with false if this reading was superseded. */
  async readPhoto(changes: Partial<ReadSettings> = {}): Promise<boolean> {
    const signal = this.startReading(changes);
    try {
      const passages = await this.readPassages(signal);
      if (!signal.aborted)
        this.finishReading(passages, passages.length > 0 ? null : this.getEmptyCause());
    } catch {
      if (!signal.aborted) this.finishReading([], 'engineFailed');
    }
    return !signal.aborted;
  }

  /** Stops the reading and frees the photo. */
  releasePhoto(): void {
    this.controller.abort();
    this.photo.releasePixels();
  }

  private startReading(changes: Partial<ReadSettings>): AbortSignal {
    this.controller.abort();
    this.controller = new AbortController();
    this.settings = { ...this.settings, ...changes };
    this.image = null;
    this.passages = [];
    this.checkedPassages = [];
    this.progressRatio = 0;
    this.noTextCause = null;
    return this.controller.signal;
  }

  private async readPassages(signal: AbortSignal): Promise<Passage[]> {
    const { area, quarterTurnCount, isVertical } = this.settings;
    const shownPhoto = await this.photo.transformPhoto(getCrop(this.photo, area), quarterTurnCount);
    try {
      const image = await shownPhoto.encodeImage();
      if (signal.aborted) return [];
      runInAction(() => (this.image = image));
      const lines = await this.recognizer.recognizeText(image, {
        direction: isVertical ? 'vertical' : undefined,
        onProgress: action((ratio) => (this.progressRatio = ratio)),
        signal,
      });
      return await createPassages(shownPhoto, lines);
    } finally {
      shownPhoto.releasePixels();
    }
  }

  private getEmptyCause(): NoTextCause {
    if (this.isCropped) return 'emptyBox';
    const { width, height } = this.photo;
    const aspectRatio = Math.max(width / height, height / width);
    return aspectRatio > MAX_LEGIBLE_ASPECT_RATIO ? 'tooLong' : 'emptyPhoto';
  }

  private finishReading(passages: readonly Passage[], noTextCause: NoTextCause | null): void {
    this.passages = passages;
    this.checkedPassages = passages.filter(({ isDoubtful }) => !isDoubtful);
    this.progressRatio = null;
    this.noTextCause = noTextCause;
  }
}
