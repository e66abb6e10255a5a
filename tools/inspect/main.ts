import { program } from 'commander';

import { convertCommand } from './convertCommand';
import { courseCommand } from './courseCommand';
import { importCommand } from './importCommand';
import { packsCommand } from './packsCommand';
import { photoCommand } from './photoCommand';
import { readingsCommand } from './readingsCommand';

program
  .name('inspect')
  .description("Runs the app's own code from a terminal. Prints one JSON object per line.")
  .addCommand(courseCommand)
  .addCommand(packsCommand)
  .addCommand(readingsCommand)
  .addCommand(convertCommand)
  .addCommand(importCommand)
  .addCommand(photoCommand)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
