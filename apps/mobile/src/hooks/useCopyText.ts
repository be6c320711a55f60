import { useToast } from '../components/ToastProvider';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

/** Returns a function that copies `text`, then shows `confirmation` in a toast. */
export function useCopyText(): (text: string, confirmation: string) => void {
  const { clipboard } = useServices();
  const showToast = useToast();
  return useAsyncAction(async (_signal, text: string, confirmation: string) => {
    await clipboard.writeText(text);
    showToast(confirmation);
  }).run;
}
