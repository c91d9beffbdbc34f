import StoryPlayer from './StoryPlayer';

/** Route params: `{story}`, an editor's StoryDraft. */
export default function StoryPreviewScreen({ route }) {
  return <StoryPlayer story={route.params.story} />;
}
