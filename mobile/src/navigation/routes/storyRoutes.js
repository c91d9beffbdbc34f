import StoryEditorScreen from '../../screens/stories/editor/StoryEditorScreen';
import PhotoServicesScreen from '../../screens/stories/PhotoServicesScreen';
import StoriesScreen from '../../screens/stories/StoriesScreen';

export const routes = [
  {
    name: 'Stories',
    component: StoriesScreen,
    tab: { order: 2, icon: 'images', titleKey: 'common.tabs.stories' },
  },
  // The steps are not routes, so iOS's back gesture would close the editor, also during a save.
  {
    name: 'StoryEditor',
    component: StoryEditorScreen,
    options: { gestureEnabled: false },
    autoReturn: 'editor',
  },
  { name: 'PhotoServices', component: PhotoServicesScreen },
];
