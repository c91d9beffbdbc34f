/** Returns working, untried or notWorking for the result of useRecognition. */
export function summarizeVoice({ status, hasWorked }) {
  if (status === 'noModel' || hasWorked === false) return 'notWorking';
  if (hasWorked === null) return 'untried';
  return status === 'ready' || status === 'loading' ? 'working' : 'notWorking';
}
