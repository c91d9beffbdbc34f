export default {
  title: 'Photo frame',
  description: 'Photos fill the screen after two minutes without a touch',
  close: 'Back to Home',
};
