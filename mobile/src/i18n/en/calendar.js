export default {
  next: 'Next',
  nowUntil: 'Now · Until {{time}}',
  dayAndTime: '{{day}} at {{time}}',
};
