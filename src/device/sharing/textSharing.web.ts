import type { TextSharing } from '../../services/textSharing';
import { copyText } from './copyText';

async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  }
}

export const textSharing: TextSharing = {
  copyText,
  shareText: 'share' in navigator ? shareText : null,
};
