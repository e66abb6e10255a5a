import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';

import type { TextRecognizer } from '../../services/textRecognizer';
import type { RecognitionInput, RecognitionListener } from './engine/messages';
import { RecognitionWebView } from './RecognitionWebView';
import { superviseRecognition } from './superviseRecognition';

interface Job {
  readonly input: RecognitionInput;
  readonly onEvent: RecognitionListener;
}

/** Hermes has no JIT compiler and no workers, so `Host` renders a web view for each active job. */
export function createWebViewRecognizer(): TextRecognizer {
  const jobsById = observable.map<number, Job>(undefined, { deep: false });
  let nextJobId = 0;

  return {
    recognizeText: (image, options) =>
      superviseRecognition((onEvent, signal) => {
        const jobId = nextJobId++;
        const input = { photoUri: image.uri, direction: options.direction };
        runInAction(() => jobsById.set(jobId, { input, onEvent }));
        signal.addEventListener('abort', () => runInAction(() => jobsById.delete(jobId)));
      }, options),
    Host: observer(function Host() {
      return [...jobsById].map(([jobId, job]) => <RecognitionWebView key={jobId} {...job} />);
    }),
  };
}
