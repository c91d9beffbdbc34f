import { radius } from '../../theme';
import CoverPhoto from './CoverPhoto';

/** A square cover, or its placeholder when story is undefined. */
export default function StoryThumbnail({ story, size }) {
  return (
    <CoverPhoto
      mediaItem={story?.cover ?? null}
      style={{ width: size, height: size, borderRadius: radius.input }}
    />
  );
}
