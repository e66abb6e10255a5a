import type { Strings } from '../translation';
import { about } from './about';
import { addItem } from './addItem';
import { chat } from './chat';
import { coach } from './coach';
import { common } from './common';
import { composer } from './composer';
import { course } from './course';
import { data } from './data';
import { folders } from './folders';
import { intro } from './intro';
import { items } from './items';
import { keys } from './keys';
import { library } from './library';
import { mistakes } from './mistakes';
import { packs } from './packs';
import { photo } from './photo';
import { picker } from './picker';
import { practice } from './practice';
import { privacy } from './privacy';
import { records } from './records';
import { reference } from './reference';
import { reminder } from './reminder';
import { settings } from './settings';
import { today } from './today';
import { translate } from './translate';
import { words } from './words';
import { writing } from './writing';

/** Chinese stands in “…”, also where it is interpolated, so that `Text` gives it Taiwan's forms. */
export const japanese: Strings = {
  about,
  addItem,
  chat,
  coach,
  common,
  composer,
  course,
  data,
  folders,
  intro,
  items,
  keys,
  library,
  mistakes,
  packs,
  photo,
  picker,
  practice,
  privacy,
  records,
  reference,
  reminder,
  settings,
  today,
  translate,
  words,
  writing,
};
