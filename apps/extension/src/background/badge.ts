import { lightPalette } from '@save-search/design';
import type { SaveResult } from '../workerMessages.ts';

const BADGES = {
  saved: { text: '✓', color: lightPalette.tones.accent.color },
  failed: { text: '!', color: lightPalette.tones.danger.color },
};

/** Shows `result` on the toolbar button until the tab navigates. Does nothing if the tab is closed. */
export async function showBadge(tabId: number, result: SaveResult): Promise<void> {
  const { text, color } = BADGES[result.status];
  await Promise.allSettled([
    chrome.action.setBadgeText({ tabId, text }),
    chrome.action.setBadgeBackgroundColor({ tabId, color }),
  ]);
}
