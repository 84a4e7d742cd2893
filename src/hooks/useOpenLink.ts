import { showToast } from '@/utils/toast';
import { useServices } from './useServices';

/** Returns a function that opens another app, or says that the phone has none for the link. */
export function useOpenLink(): (url: string) => void {
  const { links } = useServices();
  return (url) => {
    links.open(url).catch(() => showToast('No app on this phone can open that.', 'error'));
  };
}
