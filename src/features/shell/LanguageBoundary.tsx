import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';

import { getLanguage } from '../../i18n/language';

/**
 * Remounts `children` when the language changes, because memoised components hold their text. It
 * must not contain a navigator, which would return to its first route.
 */
export const LanguageBoundary = observer(function LanguageBoundary({
  children,
}: {
  children: ReactNode;
}) {
  return <Fragment key={getLanguage()}>{children}</Fragment>;
});
