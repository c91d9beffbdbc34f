/** Logs a tolerated failure. error.message is omitted because it can contain a signed URL. */
export function logWarning(message, error) {
  console.warn(`${message}: ${error.code ?? error.name}`);
}
