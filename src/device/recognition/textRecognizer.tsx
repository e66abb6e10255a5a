import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';

import type { TextRecognizer } from '../../services/textRecognizer';
import type { RecognitionListener } from './engine/messages';
import { RecognitionWebView } from './RecognitionWebView';
import { superviseRecognition } from './superviseRecognition';

interface Job {
  readonly photoUri: string;
  readonly onEvent: RecognitionListener;
}

/** Hermes cannot run the WebAssembly engine, so `Host` renders a web view for each active job. */
export function createTextRecognizer(): TextRecognizer {
  const jobsById = observable.map<number, Job>(undefined, { deep: false });
  let nextJobId = 0;

  return {
    recognizeText: (photo, options) =>
      superviseRecognition((onEvent, signal) => {
        const jobId = nextJobId++;
        runInAction(() => jobsById.set(jobId, { photoUri: photo.uri, onEvent }));
        signal.addEventListener('abort', () => runInAction(() => jobsById.delete(jobId)));
      }, options),
    Host: observer(function Host() {
      return [...jobsById].map(([jobId, job]) => <RecognitionWebView key={jobId} {...job} />);
    }),
  };
}
