import { common } from './common';
import { course } from './course';
import { intro } from './intro';
import { keys } from './keys';
import { library } from './library';
import { practice } from './practice';
import { settings } from './settings';

export const english = { common, course, intro, keys, library, practice, settings };
