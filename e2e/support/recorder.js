import { expect } from '@playwright/test';

/**
 * Waits until the recorder's timer shows minSecondCount or more. A poll can miss one exact value,
 * which is on screen for only a second.
 */
export async function waitForRecordedSeconds(page, minSecondCount) {
  const timer = page.getByRole('timer').filter({ hasText: /\b0:\d\d$/ });
  const readSecondCount = async () => Number((await timer.textContent()).slice(-2));
  await expect.poll(readSecondCount, { intervals: [100] }).toBeGreaterThanOrEqual(minSecondCount);
}
