import { Converter } from 'opencc-js/cn2t';

import { EVERYDAY_FORMS, EVERYDAY_SPELLINGS } from './corrections/usage';
import { readOpenCcTable, replaceCharacters } from './sources/openCc';

/** Converts between scripts at build time. */
export class Orthography {
  private readonly convertWithOpenCc = Converter({ from: 'cn', to: 'tw' });
  private readonly taiwanForms = new Map([...readOpenCcTable('TWVariants'), ...EVERYDAY_FORMS]);
  private readonly simplifiedForms = new Map([...readOpenCcTable('TSCharacters'), ['著', '着']]);

  convertToTraditional(simplified: string): string {
    let traditional = this.applyTaiwanForms(this.convertWithOpenCc(simplified));
    for (const [spelling, everydaySpelling] of EVERYDAY_SPELLINGS) {
      traditional = traditional.replaceAll(spelling, everydaySpelling);
    }
    return traditional;
  }

  convertToSimplified(traditional: string): string {
    return replaceCharacters(traditional, this.simplifiedForms);
  }

  /** Replaces Traditional variants, such as 裏 and 爲, with the forms that Taiwan writes. */
  applyTaiwanForms(traditional: string): string {
    return replaceCharacters(traditional, this.taiwanForms);
  }
}
