export default {
  failedWrites: {
    notSaved: 'Your change to “{{name}}” wasn’t saved',
    notDeleted: '“{{name}}” wasn’t deleted',
    unnamed: 'Your change wasn’t saved',
    retry: { failed: 'Retry', conflict: 'Restore mine' },
    discard: { failed: 'Discard', conflict: 'Discard mine' },
    seePlan: 'See the plan',
  },
};
