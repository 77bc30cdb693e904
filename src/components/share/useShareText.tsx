import { useServices } from '../../contexts/ServicesContext';
import { useOpenSheet } from '../../contexts/SheetContext';
import { useToasts } from '../../contexts/ToastContext';
import { CopyTextSheet } from './CopyTextSheet';

/** Returns a function that opens the share sheet. If that fails, the text is shown to copy. */
export function useShareText(): (text: string) => Promise<void> {
  const { shareText } = useServices();
  const { showError } = useToasts();
  const openSheet = useOpenSheet();

  return (text) =>
    shareText(text).catch(() => {
      openSheet(<CopyTextSheet text={text} />);
      showError('The share sheet would not open. Copy the text instead.');
    });
}
