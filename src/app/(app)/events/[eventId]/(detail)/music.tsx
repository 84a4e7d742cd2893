import { PlaylistActions } from '@/features/imports';
import { MusicScreen } from '@/features/music';

export default function MusicRoute() {
  return <MusicScreen footer={<PlaylistActions />} />;
}
