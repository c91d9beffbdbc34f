import { ActivityProvider } from '../../context/ActivityContext';
import { NarratorProvider } from '../../context/NarratorContext';
import PlayLogHost from '../../screens/player/PlayLogHost';
import StoryPlayerScreen from '../../screens/player/StoryPlayerScreen';
import StoryPreviewScreen from '../../screens/player/StoryPreviewScreen';
import ScheduleHost from '../../screens/prompts/ScheduleHost';

export const routes = [
  // iOS's back gesture would take the swipe to the previous slide.
  { name: 'StoryPlayer', component: StoryPlayerScreen, options: { gestureEnabled: false } },
  {
    name: 'StoryPreview',
    component: StoryPreviewScreen,
    options: { gestureEnabled: false },
    autoReturn: 'editor',
  },
];

export const providers = [ActivityProvider, NarratorProvider];

export const hosts = [PlayLogHost, ScheduleHost];
