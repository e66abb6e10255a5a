import { program } from 'commander';

import { courseCommand } from './courseCommand';

program
  .name('inspect')
  .description("Runs the app's own code from a terminal. Prints one JSON object per line.")
  .addCommand(courseCommand)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
