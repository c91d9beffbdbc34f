export default {
  featured: {
    byline: 'From {{name}}',
    empty: 'Turn a few photos into a story. It will appear here, ready to watch.',
    addFirstStory: 'Add your first story',
    noneFeatured: 'None of your stories is shown on Home right now.',
    openStories: 'See your stories',
  },
};
