import StoryEditorScreen from '../../screens/stories/editor/StoryEditorScreen';
import PhotoServicesScreen from '../../screens/stories/PhotoServicesScreen';
import StoriesScreen from '../../screens/stories/StoriesScreen';

export const routes = [
  {
    name: 'Stories',
    component: StoriesScreen,
    tab: { order: 2, icon: 'images', titleKey: 'common.tabs.stories' },
  },
  { name: 'StoryEditor', component: StoryEditorScreen, autoReturn: 'editor' },
  { name: 'PhotoServices', component: PhotoServicesScreen },
];
