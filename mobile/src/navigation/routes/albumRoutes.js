import AlbumScreen from '../../screens/albums/AlbumScreen';
import GuestPhotosScreen from '../../screens/albums/guests/GuestPhotosScreen';
import UploadLinkScreen from '../../screens/albums/guests/UploadLinkScreen';
import UploadScreen from '../../screens/albums/upload/UploadScreen';
import AlbumItemScreen from '../../screens/albums/viewer/AlbumItemScreen';

export const routes = [
  { name: 'Album', component: AlbumScreen },
  // iOS's back gesture would take the swipe to the previous item.
  { name: 'AlbumItem', component: AlbumItemScreen, options: { gestureEnabled: false } },
  { name: 'Upload', component: UploadScreen, autoReturn: 'editor' },
  { name: 'UploadLink', component: UploadLinkScreen, autoReturn: 'editor' },
  { name: 'GuestPhotos', component: GuestPhotosScreen },
];
