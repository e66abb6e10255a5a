import { program } from 'commander';

import { VOICES } from '../../src/core/course/courseItem';
import { type ScratchDirectory, withScratchDirectory } from './programs/ScratchDirectory';
import { analyzeCorpus, type AnalyzedClip } from './score/analysis';
import {
  createEspeakCorpus,
  createFlattenedCorpus,
  createShippedCorpus,
  createSwappedCorpus,
  createUntouchedCorpus,
} from './score/corpora';
import type { Corpus } from './score/corpus';
import {
  createReference,
  formatScore,
  meetsTarget,
  type Score,
  scoreAcoustics,
} from './score/scorecard';

interface Options {
  readonly controls: boolean;
  readonly verbose?: boolean;
}

interface Result {
  readonly corpusName: string;
  readonly scores: readonly Score[];
}

function scoreCorpora({ controls }: Options, scratch: ScratchDirectory) {
  console.error('Analyzing the untouched recordings');
  const recordings = {
    female: analyzeCorpus(createUntouchedCorpus('female'), scratch),
    male: analyzeCorpus(createUntouchedCorpus('male'), scratch),
  };
  const reference = createReference(recordings);

  function scoreClips(corpusName: string, clips: readonly AnalyzedClip[]): Result {
    console.error(`Scoring ${corpusName}`);
    return { corpusName, scores: scoreAcoustics(clips, reference) };
  }

  function scoreCorpus(corpus: Corpus): Result {
    return scoreClips(corpus.name, analyzeCorpus(corpus, scratch));
  }

  const shippedCorpora = VOICES.map(createShippedCorpus);
  const shippedResults = shippedCorpora.map(scoreCorpus);
  if (!controls) return { shippedResults, controlResults: [] };

  const controlResults = [
    ...VOICES.map((speaker) => scoreClips(`untouched ${speaker}`, recordings[speaker])),
    ...shippedCorpora.map((corpus) => scoreCorpus(createSwappedCorpus(corpus))),
    ...shippedCorpora.map((corpus) => scoreCorpus(createFlattenedCorpus(corpus, scratch))),
    scoreCorpus(createEspeakCorpus(scratch)),
  ];
  return { shippedResults, controlResults };
}

function selectFailures({ corpusName, scores }: Result): Result {
  const failures = scores.map((score) => ({
    ...score,
    checks: score.checks.filter(({ passed }) => !passed),
  }));
  return { corpusName, scores: failures };
}

function printChecks({ corpusName, scores }: Result): void {
  for (const { name, checks } of scores) {
    for (const { passed, description } of checks) {
      console.log([passed ? 'pass' : 'FAIL', corpusName, name, description].join('\t'));
    }
  }
}

function printTable(results: readonly Result[]): void {
  const rows = results.map(({ corpusName, scores }) => [
    corpusName,
    Object.fromEntries(scores.map((score) => [score.name, formatScore(score)])),
  ]);
  console.table(Object.fromEntries(rows));
}

function scoreAudio(options: Options): void {
  const { shippedResults, controlResults } = withScratchDirectory((scratch) =>
    scoreCorpora(options, scratch),
  );
  const results = [...shippedResults, ...controlResults];
  const listedResults = options.verbose ? results : shippedResults.map(selectFailures);
  listedResults.forEach(printChecks);
  printTable(results);
  if (!shippedResults.flatMap(({ scores }) => scores).every(meetsTarget)) process.exitCode = 1;
}

program
  .description('Scores the course clips. Exits with status 1 if a voice misses a target.')
  .option('--no-controls', 'skip the controls and the espeak-ng baseline')
  .option('--verbose', 'list every check of every corpus')
  .action(scoreAudio)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
