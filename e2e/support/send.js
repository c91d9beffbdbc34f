import { fillTextbox, tapButton } from './controls.js';
import { waitForRecordedSeconds } from './recorder.js';

/** Returns the actions of the Send screen on a family member's page. */
export function createSendActions(page, translate) {
  const pressButton = (key, values) => tapButton(page, translate(key, values));
  const getPhoto = (number) =>
    page.getByRole('checkbox', {
      name: translate('stories.itemNames.photo', { number }),
      exact: true,
    });

  return {
    pressButton,
    getPhoto,
    openSend: () => pressButton('send.title', { name: 'Rose' }),
    typeMessage: (text) => fillTextbox(page, translate('send.message'), text),

    async recordVoice() {
      await pressButton('send.voice');
      await pressButton('stories.recorder.start');
      await waitForRecordedSeconds(page, 2);
      await pressButton('stories.recorder.stop');
      await pressButton('common.done');
    },
  };
}
