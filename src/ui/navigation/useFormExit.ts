import { useEffect, useState } from 'react';

import { navigateBack } from './navigateBack';
import { useLeaveGuard } from './useLeaveGuard';

/** Guards a form's unsaved input. `closeForm` leaves without asking, as after a save. */
export function useFormExit(hasUnsavedInput: boolean) {
  const [isClosing, setIsClosing] = useState(false);
  const leaveRequest = useLeaveGuard(hasUnsavedInput && !isClosing);
  // Navigation waits for the render that removes the guard.
  useEffect(() => {
    if (isClosing) navigateBack();
  }, [isClosing]);
  return { leaveRequest, isClosing, closeForm: () => setIsClosing(true) };
}
