export const PROMPT_TIMEOUT_MS = 120_000;
