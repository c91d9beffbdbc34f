export default {
  next: 'À venir',
  nowUntil: 'En ce moment · Jusqu’à {{time}}',
  dayAndTime: '{{day}} à {{time}}',
};
