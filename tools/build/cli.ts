import { Option, program } from 'commander';

import { buildWeb } from './buildWeb';
import { checkExports } from './checkExports';
import { checkLanguages } from './checkLanguages';
import { exportPhones } from './exportPhones';
import { PHONES_DIRECTORY, WEB_DIRECTORY } from './outputDirectories';
import { buildRelease } from './release';
import { assertEasBuildInputs } from './releaseInputs';

const clearCacheOption = new Option('--clear-cache', "clear Metro's cache first");

program.hook('preAction', checkLanguages);
program
  .command('web')
  .description(`build the web app into ${WEB_DIRECTORY}/`)
  .addOption(clearCacheOption)
  .action(buildWeb);
program
  .command('phones')
  .description(`export the iOS and Android bundles into ${PHONES_DIRECTORY}/`)
  .addOption(clearCacheOption)
  .action(exportPhones);
program
  .command('check-exports')
  .description('fail if a built bundle contains a module from dev/ or test/')
  .action(checkExports);
program
  .command('check-eas')
  .description('fail if an EAS build other than the development client lacks a release input')
  .action(assertEasBuildInputs);
program
  .command('release')
  .description('check the release inputs, then build and check every platform from a clear cache')
  .action(buildRelease);

program.parseAsync().catch((error: unknown) => program.error(String(error)));
