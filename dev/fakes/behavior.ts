/** The behaviors that every asynchronous fake supports. */
export const COMMON_BEHAVIORS = ['succeed', 'delay', 'fail', 'refuse', 'hang'] as const;

export type CommonBehavior = (typeof COMMON_BEHAVIORS)[number];

export const FAKE_PLATFORMS = ['ios', 'android'] as const;

export type FakePlatform = (typeof FAKE_PLATFORMS)[number];

export const FAKE_DELAY_MS = 2000;

/** Resolves after FAKE_DELAY_MS for behavior=delay, never for hang, and immediately otherwise. */
export async function simulateLatency(behavior: string): Promise<void> {
  if (behavior === 'delay') {
    await new Promise<void>(resolve => setTimeout(resolve, FAKE_DELAY_MS));
  }
  if (behavior === 'hang') {
    await new Promise<never>(() => {});
  }
}

export function isFailure(behavior: string): boolean {
  return behavior === 'fail' || behavior === 'refuse';
}
